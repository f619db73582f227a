import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonthStart } from '../../functions/contract/calendarDates';
import { spacing } from '../../theme';
import { formatMonth } from '../../utils/dateFormats';
import AppText from '../common/AppText';
import MonthDays from '../common/MonthDays';
import MonthFrame from '../common/MonthFrame';
import PastDayCell from './PastDayCell';

/** One month of days to tick. `describeDay(date, tickedParkIds)` gives a cell's props. */
const PastMonthCard = ({
  monthStart,
  holidays,
  parkIdsByDate,
  describeDay,
  onToggle,
}) => (
  <MonthFrame>
    <View style={styles.heading}>
      <AppText variant="cardTitle" role="heading" aria-level={2}>
        {formatMonth(monthStart)}
      </AppText>
      {holidays ? <AppText variant="caption">{holidays}</AppText> : null}
    </View>
    <MonthDays
      monthStart={monthStart}
      renderDay={date => (
        <PastDayCell
          date={date}
          {...describeDay(date, parkIdsByDate[date])}
          onToggle={onToggle}
        />
      )}
    />
  </MonthFrame>
);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
});

// A tick redraws only its own month.
const isMonthUnchanged = (previous, next) =>
  previous.describeDay === next.describeDay &&
  Object.keys({ ...previous.parkIdsByDate, ...next.parkIdsByDate }).every(
    date =>
      previous.parkIdsByDate[date] === next.parkIdsByDate[date] ||
      getMonthStart(date) !== next.monthStart,
  );

export default memo(PastMonthCard, isMonthUnchanged);
