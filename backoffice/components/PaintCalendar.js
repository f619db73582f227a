import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/common/Card';
import MonthFrame from '../../components/common/MonthFrame';
import MonthGrid from '../../components/common/MonthGrid';
import { getMonthStart } from '../../functions/contract/calendarDates';
import { spacing } from '../../theme';
import { useDesktopWidth } from '../hooks/useDesktopWidth';
import { chooseInitialDate, chooseYearStart } from '../services/paintService';
import YearGrid from './YearGrid';

/** One month, or twelve if it `showsYear`, opened where `focusDates` are. `children` go below. */
const PaintCalendar = ({
  focusDates,
  today,
  showsYear,
  renderDay,
  children,
}) => {
  const yearWidth = useDesktopWidth();
  const [monthStart, setMonthStart] = useState(() =>
    getMonthStart(chooseInitialDate(focusDates, today)),
  );
  const [firstMonth, setFirstMonth] = useState(() =>
    chooseYearStart(focusDates, today),
  );
  return showsYear ? (
    <Card style={[styles.year, { width: yearWidth }]}>
      <YearGrid
        firstMonth={firstMonth}
        renderDay={renderDay}
        onFirstMonthChange={setFirstMonth}
      />
      {children}
    </Card>
  ) : (
    <MonthFrame>
      <MonthGrid
        monthStart={monthStart}
        renderDay={renderDay}
        onMonthChange={setMonthStart}
      />
      {children}
    </MonthFrame>
  );
};

const styles = StyleSheet.create({
  year: { gap: spacing.tiny, padding: spacing.small, paddingTop: 0 },
});

export default PaintCalendar;
