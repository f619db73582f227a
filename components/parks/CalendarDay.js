import { StyleSheet, View } from 'react-native';
import { colors, eventKindStyles, radii, statusColors } from '../../theme';
import { formatLongDate, getDayOfMonth } from '../../utils/dateFormats';
import { formatCount } from '../../utils/text';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import DayNumber from './DayNumber';
import EventDot from './EventDot';

export const BLOCKOUT_LABELS = {
  all: 'Fully blocked out',
  some: 'Partly blocked out',
};

const describeDay = (date, { eventCount, blockoutExtent }, isToday) =>
  [
    isToday && 'Today',
    formatLongDate(date),
    eventCount > 0 && formatCount(eventCount, 'event'),
    BLOCKOUT_LABELS[blockoutExtent],
  ]
    .filter(Boolean)
    .join('. ');

const CalendarDay = ({ date, marks, isToday, onSelect }) => (
  <Touchable
    label={describeDay(date, marks, isToday)}
    onPress={() => onSelect(date)}
    style={[styles.cell, isToday && styles.today]}
  >
    <DayNumber
      day={getDayOfMonth(date)}
      blockoutExtent={marks.blockoutExtent}
    />
    <View style={styles.marks}>
      {marks.hasShortEvent && (
        <Icon name="star" size={10} color={statusColors.paidBack.onDark} />
      )}
      {Object.keys(eventKindStyles)
        .filter(kind => marks.eventKinds.has(kind))
        .map(kind => (
          <EventDot key={kind} kind={kind} />
        ))}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  today: { borderWidth: 2, borderColor: colors.sage },

  marks: { height: 11, flexDirection: 'row', alignItems: 'center', gap: 2 },
});

export default CalendarDay;
