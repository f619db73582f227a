import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  addMonths,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  listDates,
  MAX_DATE,
  MIN_DATE,
} from '../../functions/contract/calendarDates';
import { layout } from '../../theme';
import { formatMonth, WEEKDAY_NAMES } from '../../utils/dateFormats';
import AppText from './AppText';
import IconButton from './IconButton';
import SwipeArea from './SwipeArea';

const listWeeks = monthStart => {
  const dates = listDates(monthStart, getMonthEnd(monthStart));
  const offset = getWeekday(monthStart);
  return Array.from(
    { length: Math.ceil((offset + dates.length) / 7) },
    (_, weekIndex) =>
      WEEKDAY_NAMES.map(
        (_name, weekday) => dates[weekIndex * 7 + weekday - offset],
      ),
  );
};

/** A month's frame. `renderDay(date)` renders each cell. */
const MonthGrid = ({
  monthStart,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  renderDay,
  onMonthChange,
}) => {
  const isInRange = month =>
    month >= getMonthStart(minDate) && month <= maxDate;
  const previousMonth = addMonths(monthStart, -1);
  const nextMonth = addMonths(monthStart, 1);

  const changeMonth = newMonthStart => {
    AccessibilityInfo.announceForAccessibility(formatMonth(newMonthStart));
    onMonthChange(newMonthStart);
  };

  const swipeMonth = step => {
    const newMonthStart = addMonths(monthStart, step);
    if (isInRange(newMonthStart)) {
      changeMonth(newMonthStart);
    }
  };

  return (
    <SwipeArea onSwipe={swipeMonth}>
      <View style={layout.row}>
        <IconButton
          label="Previous month"
          icon="chevron-back"
          disabled={!isInRange(previousMonth)}
          onPress={() => changeMonth(previousMonth)}
        />
        <AppText
          variant="cardTitle"
          role="heading"
          aria-level={2}
          isCentered
          style={layout.fill}
        >
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          label="Next month"
          icon="chevron-forward"
          disabled={!isInRange(nextMonth)}
          onPress={() => changeMonth(nextMonth)}
        />
      </View>
      <View style={styles.week} aria-hidden>
        {WEEKDAY_NAMES.map(name => (
          <AppText
            key={name}
            variant="caption"
            isCentered
            style={styles.weekday}
          >
            {name[0]}
          </AppText>
        ))}
      </View>
      {listWeeks(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekday) => (
            <View key={weekday} style={layout.fill}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </SwipeArea>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 4 },
});

export default MonthGrid;
