import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import ChipField from '../../components/common/ChipField';
import ChipGroup from '../../components/common/ChipGroup';
import Field from '../../components/common/Field';
import LinkButton from '../../components/common/LinkButton';
import { colors, layout, sizes, spacing } from '../../theme';
import {
  formatDateRange,
  formatShortDate,
  WEEKDAY_NAMES,
} from '../../utils/dateFormats';
import { formatCount, joinDetails } from '../../utils/text';
import { useIsDesktop } from '../hooks/useIsDesktop';
import { useStableCallback } from '../hooks/useStableCallback';
import { listRangeDates, listWeekdayDates } from '../services/paintService';
import PaintCalendar from './PaintCalendar';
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

/**
 * A calendar on which `value`, a list of dates, is painted by day, range or weekday, through
 * `onPaint(dates, isPainted)`. `onInputError` gets a message while a range has one end, then null.
 */
const DatePainter = ({
  value,
  today,
  focusDates,
  color = colors.sage,
  error,
  getNote,
  onPaint,
  onInputError,
}) => {
  const isDesktop = useIsDesktop();
  const [tool, setTool] = useState('Day');
  const [weekdays, setWeekdays] = useState(
    WEEKDAY_OPTIONS.map(option => option.value),
  );
  const [rangeStart, setRangeStart] = useState(null);

  const changeRangeStart = date => {
    setRangeStart(date);
    onInputError(
      date &&
        `The range from ${formatShortDate(date)} has no last day. Choose one, or cancel the range.`,
    );
  };

  const toggleDates = (dates, firstDate) =>
    onPaint(dates, !value.includes(firstDate));

  // Stable, so that typing in the form does not render a year of days again.
  const selectDate = useStableCallback(date => {
    if (tool !== 'Range') {
      toggleDates(tool === 'Day' ? [date] : listWeekdayDates(date), date);
    } else if (rangeStart) {
      toggleDates(listRangeDates(rangeStart, date, weekdays), rangeStart);
      changeRangeStart(null);
    } else {
      changeRangeStart(date);
    }
  });

  const selectTool = newTool => {
    setTool(newTool);
    changeRangeStart(null);
  };

  return (
    <View style={styles.painter}>
      <Field error={error}>
        <View style={layout.wrap}>
          <ChipGroup
            label="Paint by"
            options={TOOL_OPTIONS}
            value={tool}
            onChange={selectTool}
          />
          <View style={[layout.row, styles.instruction]}>
            <AppText variant="caption" aria-live="polite" style={layout.fill}>
              {rangeStart
                ? `${value.includes(rangeStart) ? 'Clearing' : 'Painting'} from ${formatShortDate(rangeStart)}. Now choose the last day, in any month.`
                : TOOL_HINTS[tool]}
            </AppText>
            {rangeStart && (
              <LinkButton
                label="Cancel range"
                onPress={() => changeRangeStart(null)}
              />
            )}
          </View>
        </View>
      </Field>
      {tool === 'Range' && (
        <ChipField
          label="Weekdays in the range"
          options={WEEKDAY_OPTIONS}
          value={weekdays}
          onChange={setWeekdays}
        />
      )}
      <PaintCalendar
        focusDates={focusDates}
        today={today}
        showsYear={isDesktop}
        renderDay={date => (
          <PaintDay
            date={date}
            color={color}
            note={getNote?.(date)}
            isInYear={isDesktop}
            isPainted={value.includes(date)}
            isRangeStart={date === rangeStart}
            isToday={date === today}
            onSelect={selectDate}
          />
        )}
      >
        <AppText variant="caption" aria-live="polite" isCentered>
          {summarizeDates(value)}
        </AppText>
      </PaintCalendar>
    </View>
  );
};

const styles = StyleSheet.create({
  painter: { gap: spacing.small },
  // As tall as Cancel range, so that the calendar stays still between a range's two ends.
  instruction: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
  },
});

export default DatePainter;
