import { StyleSheet, View } from 'react-native';
import {
  getMonthEnd,
  getWeekday,
  listDates,
} from '../../functions/contract/calendarDates';
import { layout } from '../../theme';
import { WEEKDAY_NAMES } from '../../utils/dateFormats';
import AppText from './AppText';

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

/** A month's weeks under the weekdays' initials. `renderDay(date)` renders each cell. */
const MonthDays = ({ monthStart, renderDay }) => (
  <View>
    <View style={styles.week} aria-hidden>
      {WEEKDAY_NAMES.map(name => (
        <AppText key={name} variant="caption" isCentered style={styles.weekday}>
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
  </View>
);

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 4 },
});

export default MonthDays;
