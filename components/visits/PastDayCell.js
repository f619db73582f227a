import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, statusColors } from '../../theme';
import { getDayOfMonth } from '../../utils/dateFormats';
import ParkGlyph from '../catalog/ParkGlyph';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { BLOCKED_MARK } from '../parks/CalendarDay';

export const LOGGED_MARK = (
  <Icon name="checkmark-circle" size={13} color={statusColors.success.onDark} />
);
export const HOLIDAY_MARK = (
  <Icon name="star" size={11} color={statusColors.paidBack.onDark} />
);

/** A day to tick. It shows the glyphs of its ticked parks, or else its marks. `onToggle` must be stable. */
const PastDayCell = ({
  date,
  label,
  isChecked,
  isDisabled,
  isLogged,
  isBlocked,
  isHoliday,
  firstPark,
  secondPark,
  onToggle,
}) => (
  <Touchable
    role="checkbox"
    label={label}
    aria-checked={isChecked}
    disabled={isDisabled}
    onPress={() => onToggle(date)}
    style={[styles.cell, firstPark && styles.ticked]}
  >
    <AppText variant="label" maxFontSizeMultiplier={1.5}>
      {getDayOfMonth(date)}
    </AppText>
    <View style={styles.marks}>
      {firstPark && <ParkGlyph park={firstPark} size={18} />}
      {secondPark && <ParkGlyph park={secondPark} size={18} />}
      {!secondPark && isLogged && LOGGED_MARK}
      {!firstPark && isBlocked && BLOCKED_MARK}
      {!firstPark && isHoliday && HOLIDAY_MARK}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  cell: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.card,
  },
  ticked: { backgroundColor: colors.forest },
  marks: { height: 18, flexDirection: 'row', alignItems: 'center', gap: 1 },
});

export default memo(PastDayCell);
