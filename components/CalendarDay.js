import { StyleSheet, View } from 'react-native';
import { colors, eventKindStyles, radii, statusColors } from '../theme';
import { formatLongDate, getDayOfMonth } from '../utils/dateFormats';
import { formatCount } from '../utils/text';
import AppText from './AppText';
import EventDot from './EventDot';
import Icon from './Icon';
import Touchable from './Touchable';

const describeDay = (date, { eventCount, isBlocked }, isToday) =>
  [
    isToday && 'Today',
    formatLongDate(date),
    eventCount > 0 && formatCount(eventCount, 'event'),
    isBlocked && 'A pass is blocked out',
  ]
    .filter(Boolean)
    .join('. ');

const CalendarDay = ({ date, marks, isToday, onSelect }) => (
  <Touchable
    label={describeDay(date, marks, isToday)}
    onPress={() => onSelect(date)}
    style={[styles.cell, isToday && styles.today]}
  >
    <AppText
      variant="label"
      maxFontSizeMultiplier={1.5}
      style={marks.isBlocked && styles.blocked}
    >
      {getDayOfMonth(date)}
    </AppText>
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
  blocked: {
    color: statusColors.error.onDark,
    textDecorationLine: 'line-through',
  },
  marks: { height: 11, flexDirection: 'row', alignItems: 'center', gap: 2 },
});

export default CalendarDay;
