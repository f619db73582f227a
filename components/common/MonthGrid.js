import { AccessibilityInfo, View } from 'react-native';
import { addMonths, isValidDate } from '../../functions/contract/calendarDates';
import { layout } from '../../theme';
import { formatMonth } from '../../utils/dateFormats';
import AppText from './AppText';
import IconButton from './IconButton';
import MonthDays from './MonthDays';
import SwipeArea from './SwipeArea';

/** A month's frame. `renderDay(date)` renders each cell. */
const MonthGrid = ({ monthStart, renderDay, onMonthChange }) => {
  const previousMonth = addMonths(monthStart, -1);
  const nextMonth = addMonths(monthStart, 1);

  const changeMonth = newMonthStart => {
    AccessibilityInfo.announceForAccessibility(formatMonth(newMonthStart));
    onMonthChange(newMonthStart);
  };

  const swipeMonth = step => {
    const newMonthStart = addMonths(monthStart, step);
    if (isValidDate(newMonthStart)) {
      changeMonth(newMonthStart);
    }
  };

  return (
    <SwipeArea onSwipe={swipeMonth}>
      <View style={layout.row}>
        <IconButton
          label="Previous month"
          icon="chevron-back"
          disabled={!isValidDate(previousMonth)}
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
          disabled={!isValidDate(nextMonth)}
          onPress={() => changeMonth(nextMonth)}
        />
      </View>
      <MonthDays monthStart={monthStart} renderDay={renderDay} />
    </SwipeArea>
  );
};

export default MonthGrid;
