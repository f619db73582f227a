import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Touchable from '../../components/common/Touchable';
import { colors, radii } from '../../theme';
import { formatLongDate, getDayOfMonth } from '../../utils/dateFormats';

/**
 * A `note` shows as a dot, and is spoken after the date. A day that `isInYear` is sized
 * for a mouse, and Tab reaches only each month's first.
 */
const PaintDay = ({
  date,
  color,
  note,
  isInYear,
  isPainted,
  isRangeStart,
  isToday,
  onSelect,
}) => {
  const textColor = isPainted ? colors.ink : colors.text;
  return (
    <Touchable
      role="checkbox"
      label={[formatLongDate(date), note].filter(Boolean).join('. ')}
      aria-checked={isPainted}
      tabIndex={isInYear && getDayOfMonth(date) > 1 ? -1 : 0}
      onPress={() => onSelect(date)}
      style={isInYear && styles.compactTarget}
    >
      <View
        style={[
          styles.cell,
          isInYear && styles.compactCell,
          isPainted && { backgroundColor: color },
          isToday && styles.today,
          isRangeStart && styles.rangeStart,
        ]}
      >
        <AppText variant={isInYear ? 'caption' : 'label'} color={textColor}>
          {getDayOfMonth(date)}
        </AppText>
        {note ? (
          <View
            style={[
              styles.dot,
              isInYear && styles.compactDot,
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

export default memo(PaintDay);
