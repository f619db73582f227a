import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Touchable from '../../components/common/Touchable';
import { colors, radii } from '../../theme';
import { formatLongDate, getDayOfMonth } from '../../utils/dateFormats';

/** A `note` shows as a dot, and is spoken after the date. */
const PaintDay = ({
  date,
  color,
  note,
  isPainted,
  isRangeStart,
  isToday,
  onPress,
}) => {
  const textColor = isPainted ? colors.ink : colors.text;
  return (
    <Touchable
      role="checkbox"
      label={[formatLongDate(date), note].filter(Boolean).join('. ')}
      aria-checked={isPainted}
      onPress={onPress}
    >
      <View
        style={[
          styles.cell,
          isPainted && { backgroundColor: color },
          isToday && styles.today,
          isRangeStart && styles.rangeStart,
        ]}
      >
        <AppText variant="label" color={textColor}>
          {getDayOfMonth(date)}
        </AppText>
        {note ? (
          <View style={[styles.dot, { backgroundColor: textColor }]} />
        ) : null}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  today: { borderWidth: 2, borderColor: colors.sage },
  rangeStart: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.text,
  },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
  },
});

export default PaintDay;
