import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/common/AppText';
import IconButton from '../../components/common/IconButton';
import MonthDays from '../../components/common/MonthDays';
import {
  addMonths,
  addYears,
  isValidDate,
} from '../../functions/contract/calendarDates';
import { colors, layout, spacing } from '../../theme';
import { formatMonth } from '../../utils/dateFormats';

const SIX_COLUMN_MIN_WIDTH = 1240;
const DAY_STEPS_BY_KEY = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7,
};

const moveFocus = event => {
  const step = DAY_STEPS_BY_KEY[event.key];
  if (step) {
    event.preventDefault();
    const days = [...event.currentTarget.querySelectorAll('[role=checkbox]')];
    days[days.indexOf(event.target) + step]?.focus();
  }
};

const listMonths = firstMonth =>
  Array.from({ length: 12 }, (_, offset) =>
    addMonths(firstMonth, offset),
  ).filter(isValidDate);

/** Twelve months from `firstMonth`. `renderDay(date)` renders each cell, and the arrow keys move among them. */
const YearGrid = ({ firstMonth, renderDay, onFirstMonthChange }) => {
  const columnCount =
    useWindowDimensions().width >= SIX_COLUMN_MIN_WIDTH ? 6 : 4;
  const monthStyle = { width: `${100 / columnCount}%` };
  const months = listMonths(firstMonth);

  const renderYearButton = (label, icon, yearCount) => (
    <IconButton
      label={label}
      icon={icon}
      disabled={listMonths(addYears(firstMonth, yearCount)).length === 0}
      onPress={() => onFirstMonthChange(addYears(firstMonth, yearCount))}
    />
  );

  return (
    <View>
      <View style={[layout.row, styles.header]}>
        {renderYearButton('Previous year', 'chevron-back', -1)}
        <AppText
          variant="cardTitle"
          role="heading"
          aria-level={2}
          aria-live="polite"
          isCentered
          style={styles.title}
        >
          {formatMonth(months[0])} – {formatMonth(months.at(-1))}
        </AppText>
        {renderYearButton('Next year', 'chevron-forward', 1)}
      </View>
      <View style={styles.months} onKeyDown={moveFocus}>
        {months.map(monthStart => (
          <View key={monthStart} style={[styles.month, monthStyle]}>
            <AppText
              variant="label"
              color={colors.sage}
              role="heading"
              aria-level={3}
              isCentered
            >
              {formatMonth(monthStart)}
            </AppText>
            <MonthDays monthStart={monthStart} renderDay={renderDay} />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: 'center' },
  // Keeps the buttons still while the title changes.
  title: { minWidth: 290 },
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small },
  month: { gap: 2, paddingHorizontal: spacing.gap },
});

export default YearGrid;
