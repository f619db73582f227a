import { StyleSheet, useWindowDimensions } from 'react-native';
import { eventKindStyles, sizes, spacing, statusColors } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Legend from '../common/Legend';
import MonthGrid from '../common/MonthGrid';
import CalendarDay, { BLOCKOUT_LABELS } from './CalendarDay';
import DayNumber from './DayNumber';
import EventDot from './EventDot';

const MIN_GRID_WIDTH = 7 * sizes.touchTarget;

const MonthCard = ({
  monthStart,
  days,
  today,
  onSelectDate,
  onMonthChange,
}) => {
  const { width } = useWindowDimensions();
  // On a narrow phone the card extends into the gutters, so that each day stays 44 points wide.
  const marginHorizontal = Math.min(
    (width - MIN_GRID_WIDTH) / 2 - spacing.gutter,
    0,
  );
  return (
    <Card style={[styles.card, { marginHorizontal }]}>
      <MonthGrid
        monthStart={monthStart}
        onMonthChange={onMonthChange}
        renderDay={date => (
          <CalendarDay
            date={date}
            marks={days[date]}
            isToday={date === today}
            onSelect={onSelectDate}
          />
        )}
      />
      <Legend
        items={[
          ...Object.entries(BLOCKOUT_LABELS).map(([extent, label]) => ({
            label,
            symbol: <DayNumber day={12} blockoutExtent={extent} />,
          })),
          {
            label: 'Short event',
            symbol: (
              <Icon
                name="star"
                size={10}
                color={statusColors.paidBack.onDark}
              />
            ),
          },
          ...Object.entries(eventKindStyles).map(([kind, { label }]) => ({
            label,
            symbol: <EventDot kind={kind} />,
          })),
        ]}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: spacing.tiny, gap: spacing.small },
});

export default MonthCard;
