import { StyleSheet, View } from 'react-native';
import { colors, radii, statusColors } from '../../theme';
import { getDayOfMonth } from '../../utils/dateFormats';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import BlockoutTag from './BlockoutTag';
import OutlookBars from './OutlookBars';

export const BLOCKED_MARK = (
  <Icon name="ban" size={13} color={statusColors.error.onDark} />
);
export const CLOSED_MARK = (
  <Icon name="remove" size={13} color={colors.textMuted} />
);
export const EVENT_MARK = (
  <Icon name="star" size={9} color={statusColors.paidBack.onDark} />
);
export const PLANNED_MARK = <Icon name="flag" size={10} color={colors.text} />;

/** `day` comes from describeCalendarDay. */
const CalendarDay = ({ date, day, onSelect }) => (
  <View>
    <Touchable
      label={day.label}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        day.isPlanned && styles.planned,
        day.isToday && styles.today,
      ]}
    >
      <AppText
        variant="label"
        color={day.isFullyBlocked ? colors.textFaint : colors.text}
        maxFontSizeMultiplier={1.5}
        style={day.isFullyBlocked && styles.struck}
      >
        {getDayOfMonth(date)}
      </AppText>
    </Touchable>
    <View aria-hidden style={styles.marks}>
      {day.isFullyBlocked && BLOCKED_MARK}
      {!day.isFullyBlocked && day.isClosed && CLOSED_MARK}
      {!day.isFullyBlocked && day.outlook && (
        <OutlookBars outlook={day.outlook} />
      )}
      {day.blockoutTag && <BlockoutTag text={day.blockoutTag} />}
    </View>
    {day.isPlanned && <View style={styles.leftCorner}>{PLANNED_MARK}</View>}
    {day.hasEvent && <View style={styles.rightCorner}>{EVENT_MARK}</View>}
  </View>
);

const styles = StyleSheet.create({
  cell: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 14,
    borderRadius: radii.small,
  },
  today: { borderWidth: 2, borderColor: colors.sage },
  planned: { backgroundColor: colors.greenPanel },
  struck: { textDecorationLine: 'line-through' },
  marks: {
    position: 'absolute',
    bottom: 7,
    alignSelf: 'center',
    pointerEvents: 'none',
    height: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  leftCorner: {
    pointerEvents: 'none',
    position: 'absolute',
    top: 5,
    right: '50%',
    marginRight: 8,
  },
  rightCorner: {
    pointerEvents: 'none',
    position: 'absolute',
    top: 5,
    left: '50%',
    marginLeft: 8,
  },
});

export default CalendarDay;
