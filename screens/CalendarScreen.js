import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import IconButton from '../components/common/IconButton';
import ListBody from '../components/common/ListBody';
import Notice from '../components/common/Notice';
import ScreenFrame from '../components/common/ScreenFrame';
import SectionTitle from '../components/common/SectionTitle';
import SelectField from '../components/common/SelectField';
import DayDialog from '../components/parks/DayDialog';
import EventRow from '../components/parks/EventRow';
import MonthCard from '../components/parks/MonthCard';
import { getMonthStart } from '../functions/contract/calendarDates';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import {
  buildCalendarMonth,
  listParkFilters,
} from '../services/parks/calendarService';
import {
  describeEvent,
  listEventsOnDate,
} from '../services/parks/eventService';
import { describeParkDay } from '../services/parks/parkDayService';
import { loadParkDaysForDate } from '../store/catalogThunks';
import { selectParkContext, selectUserParks } from '../store/parkSelectors';
import { formatMonth } from '../utils/dateFormats';
import { formatList } from '../utils/text';
import CatalogWaitScreen from './CatalogWaitScreen';

const CalendarScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const context = useSelector(selectParkContext);
  const userParks = useSelector(selectUserParks);
  const catalogStatus = useCatalogStatus();
  const [chosenMonth, setChosenMonth] = useState(null);
  const [chosenFilter, setChosenFilter] = useState(null);
  const [selectedDate, setSelectedDate] = useState(null);

  const { catalog, today } = context;
  const monthStart = chosenMonth ?? getMonthStart(today);
  const filters = useMemo(
    () => listParkFilters(catalog, userParks),
    [catalog, userParks],
  );
  const filter =
    filters.find(({ value }) => value === chosenFilter) ?? filters[0];
  const month = useMemo(
    () => buildCalendarMonth(context, filter.parkIds, monthStart),
    [context, filter, monthStart],
  );

  const selectDate = date => {
    setSelectedDate(date);
    dispatch(loadParkDaysForDate(date));
  };

  const openEvent = eventId => {
    setSelectedDate(null);
    navigation.navigate('EventDetail', { eventId });
  };

  if (!catalogStatus.hasCatalog) {
    return <CatalogWaitScreen title="Calendar" isTab />;
  }

  return (
    <ScreenFrame
      title="Calendar"
      headerActions={
        monthStart !== getMonthStart(today) && (
          <IconButton
            label="Go to this month"
            icon="today-outline"
            onPress={() => setChosenMonth(null)}
          />
        )
      }
      isTab
    >
      <ListBody
        data={month.timeline}
        initialNumToRender={3}
        windowSize={2}
        keyExtractor={({ event }) => event.id}
        isRefreshing={catalogStatus.isPulling}
        onRefresh={catalogStatus.refresh}
        renderItem={({ item: { event, startDate } }) => (
          <Card>
            <EventRow
              description={describeEvent(catalog, event)}
              date={startDate}
              onPress={() => openEvent(event.id)}
            />
          </Card>
        )}
        ListEmptyComponent={
          <AppText>No events are listed for these parks this month.</AppText>
        }
        ListFooterComponent={<CatalogNote status={catalogStatus} />}
      >
        <SelectField
          label="Park"
          value={filter.value}
          options={filters}
          onChange={setChosenFilter}
        />
        <MonthCard
          monthStart={monthStart}
          days={month.days}
          today={today}
          onSelectDate={selectDate}
          onMonthChange={setChosenMonth}
        />
        {month.unpublishedPassNames.length > 0 && (
          <Notice
            message={`Blockouts not published yet for ${formatList(month.unpublishedPassNames)}, so a day with no mark may still be blocked.`}
          />
        )}
        <SectionTitle title="Events" detail={formatMonth(monthStart)} />
      </ListBody>
      {selectedDate && (
        <DayDialog
          date={selectedDate}
          days={filter.parkIds.map(parkId =>
            describeParkDay(context, catalog.parks[parkId], selectedDate),
          )}
          events={listEventsOnDate(catalog, filter.parkIds, selectedDate).map(
            event => describeEvent(catalog, event),
          )}
          onOpenEvent={openEvent}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </ScreenFrame>
  );
};

export default CalendarScreen;
