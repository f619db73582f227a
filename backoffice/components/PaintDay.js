import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Touchable from '../../components/common/Touchable';
import { colors, radii } from '../../theme';
import { formatLongDate, getDayOfMonth } from '../../utils/dateFormats';

/** A `note` shows as a dot, and is spoken after the date. `isCompact` is for use with a mouse. */
const PaintDay = ({
  date,
  color,
  note,
  isCompact,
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
      style={isCompact && styles.compactTarget}
    >
      <View
        style={[
          styles.cell,
          isCompact && styles.compactCell,
          isPainted && { backgroundColor: color },
          isToday && styles.today,
          isRangeStart && styles.rangeStart,
        ]}
      >
        <AppText variant={isCompact ? 'caption' : 'label'} color={textColor}>
          {getDayOfMonth(date)}
        </AppText>
        {note ? (
          <View
            style={[
              styles.dot,
              isCompact && styles.compactDot,
              { backgroundColor: textColor },
            ]}
          />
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
  compactTarget: { minWidth: 24, minHeight: 28 },
  compactCell: { margin: 1, borderRadius: radii.small / 2 },
  compactDot: { bottom: 1, width: 4, height: 4 },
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
