import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ChipGroup from '../../components/common/ChipGroup';
import Field from '../../components/common/Field';
import MonthGrid from '../../components/common/MonthGrid';
import { getMonthStart } from '../../functions/contract/calendarDates';
import { colors, sizes, spacing } from '../../theme';
import {
  formatDateRange,
  formatShortDate,
  WEEKDAY_NAMES,
} from '../../utils/dateFormats';
import { formatCount, joinDetails } from '../../utils/text';
import {
  listRangeDates,
  listWeekdayDates,
  paintDates,
} from '../services/paintService';
import PaintDay from './PaintDay';

const TOOL_HINTS = {
  Day: 'Choose a day to paint or clear it.',
  Range:
    'Choose the first day, then the last. Start on a painted day to clear.',
  Weekday: 'Choose a day to paint or clear that weekday all month.',
};
const TOOL_OPTIONS = Object.keys(TOOL_HINTS).map(tool => ({
  value: tool,
  label: tool,
}));
const WEEKDAYS_LABEL = 'Weekdays in the range';
const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, value) => ({
  value,
  label: name.slice(0, 3),
}));

const summarizeDates = dates => {
  const sortedDates = [...dates].sort();
  return dates.length === 0
    ? 'No days painted'
    : joinDetails([
        formatCount(dates.length, 'day'),
        formatDateRange(sortedDates[0], sortedDates.at(-1)),
      ]);
};

/** A calendar on which `value`, a list of dates, is painted by day, range or weekday. */
const DatePainter = ({
  value,
  today,
  initialDate,
  color = colors.sage,
  getNote,
  onChange,
}) => {
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const [tool, setTool] = useState('Day');
  const [weekdays, setWeekdays] = useState(
    WEEKDAY_OPTIONS.map(option => option.value),
  );
  const [rangeStart, setRangeStart] = useState(null);

  const toggleDates = (dates, firstDate) =>
    onChange(paintDates(value, dates, !value.includes(firstDate)));

  const selectDate = date => {
    if (tool !== 'Range') {
      toggleDates(tool === 'Day' ? [date] : listWeekdayDates(date), date);
    } else if (rangeStart) {
      toggleDates(listRangeDates(rangeStart, date, weekdays), rangeStart);
      setRangeStart(null);
    } else {
      setRangeStart(date);
    }
  };

  const selectTool = newTool => {
    setTool(newTool);
    setRangeStart(null);
  };

  return (
    <View style={styles.painter}>
      <ChipGroup
        label="Paint by"
        options={TOOL_OPTIONS}
        value={tool}
        onChange={selectTool}
      />
      {tool === 'Range' && (
        <Field label={WEEKDAYS_LABEL}>
          <ChipGroup
            label={WEEKDAYS_LABEL}
            options={WEEKDAY_OPTIONS}
            value={weekdays}
            onChange={setWeekdays}
          />
        </Field>
      )}
      <Card style={styles.calendar}>
        <MonthGrid
          monthStart={monthStart}
          onMonthChange={setMonthStart}
          renderDay={date => (
            <PaintDay
              date={date}
              color={color}
              note={getNote?.(date)}
              isPainted={value.includes(date)}
              isRangeStart={date === rangeStart}
              isToday={date === today}
              onPress={() => selectDate(date)}
            />
          )}
        />
        <AppText variant="caption" aria-live="polite" isCentered>
          {summarizeDates(value)}
        </AppText>
      </Card>
      <AppText variant="caption" aria-live="polite">
        {rangeStart
          ? `${value.includes(rangeStart) ? 'Clearing' : 'Painting'} from ${formatShortDate(rangeStart)}. Now choose the last day, in any month.`
          : TOOL_HINTS[tool]}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  painter: { gap: spacing.small },
  // On a narrow screen the card extends into the gutters, so that each day stays 44 points wide.
  calendar: {
    width: '100%',
    minWidth: 7 * sizes.touchTarget,
    alignSelf: 'center',
    gap: spacing.small,
    paddingHorizontal: 0,
    paddingTop: spacing.tiny,
  },
});

export default DatePainter;
