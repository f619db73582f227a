import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import FieldRow from '../components/common/FieldRow';
import IconButton from '../components/common/IconButton';
import ListBody from '../components/common/ListBody';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import SectionTitle from '../components/common/SectionTitle';
import SelectField from '../components/common/SelectField';
import DayDialog from '../components/parks/DayDialog';
import EventRow from '../components/parks/EventRow';
import MonthCard from '../components/parks/MonthCard';
import HolderFilter from '../components/passes/HolderFilter';
import PlannedVisitList from '../components/visits/PlannedVisitList';
import { getMonthStart } from '../functions/contract/calendarDates';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { usePlannedVisitCards } from '../hooks/usePlannedVisitCards';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { listHeldParks } from '../services/parks/admissionService';
import {
  describeCalendarMonth,
  describeSelectedDay,
  listParkFilters,
} from '../services/parks/calendarPresenter';
import { describeEvent } from '../services/parks/eventPresenter';
import { formatOutlookCredit } from '../services/parks/parkDayPresenter';
import { isHousehold } from '../services/passes/holderService';
import {
  formatHolderNames,
  listHolderOptions,
} from '../services/passes/passPresenter';
import { selectCalendarContext } from '../store/passSelectors';
import { selectNow } from '../store/selectors';
import { findById } from '../utils/collections';
import { formatMonth } from '../utils/dateFormats';
import CatalogWaitScreen from './CatalogWaitScreen';

const CalendarScreen = ({ navigation }) => {
  const context = useSelector(selectCalendarContext);
  const catalogStatus = useCatalogStatus();
  const plannedVisitCards = usePlannedVisitCards();
  const scrollRef = useTabScrollRef();
  const [chosenMonth, setChosenMonth] = useState(null);
  const [chosenFilter, setChosenFilter] = useState(null);
  const [chosenHolderId, setChosenHolderId] = useState('');
  const [selectedDate, setSelectedDate] = useState(null);
  // Only a day's dialog shows the live crowd word.
  const now = useSelector(state => selectedDate && selectNow(state));

  const { catalog, holders, today } = context;
  const monthStart = chosenMonth ?? getMonthStart(today);
  const holderId = findById(holders, chosenHolderId)?.id ?? '';
  const filters = useMemo(
    () =>
      listParkFilters(
        context.catalog,
        listHeldParks(context, holderId ? [holderId] : undefined),
      ),
    [context, holderId],
  );
  const filter =
    filters.find(({ value }) => value === chosenFilter) ?? filters[0];
  const { parkIds } = filter;
  const month = useMemo(
    () => describeCalendarMonth(context, { parkIds, holderId }, monthStart),
    [context, parkIds, holderId, monthStart],
  );
  const selectedPlan = context.plannedVisits.find(
    ({ date }) => date === selectedDate,
  );
  const unpublishedNames = formatHolderNames(
    context,
    month.unpublishedHolders.map(({ id }) => id),
  );

  const openScreen = (screenName, params) => {
    setSelectedDate(null);
    navigation.navigate(screenName, params);
  };

  const planSelectedDate = () =>
    openScreen(
      'PlanVisit',
      selectedPlan
        ? { plannedVisitId: selectedPlan.id }
        : {
            date: selectedDate,
            parkIds: parkIds.length === 1 ? parkIds : [],
            holderIds: holderId ? [holderId] : undefined,
          },
    );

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
        ref={scrollRef}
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
              onPress={() => openScreen('EventDetail', { eventId: event.id })}
            />
          </Card>
        )}
        ListEmptyComponent={
          <AppText>No events are listed for these parks this month.</AppText>
        }
        ListFooterComponent={
          <CatalogNote
            status={catalogStatus}
            credit={formatOutlookCredit(parkIds.map(id => catalog.parks[id]))}
          />
        }
      >
        <FieldRow>
          <SelectField
            label="Park"
            value={filter.value}
            options={filters}
            onChange={setChosenFilter}
          />
          {isHousehold(context) && (
            <HolderFilter
              options={listHolderOptions(holders)}
              value={holderId}
              onChange={setChosenHolderId}
            />
          )}
        </FieldRow>
        <MonthCard
          monthStart={monthStart}
          days={month.cells}
          blockoutTags={month.blockoutTags}
          onSelectDate={setSelectedDate}
          onMonthChange={setChosenMonth}
        />
        {month.unpublishedHolders.length > 0 && (
          <Notice
            message={`Blockouts not published yet for ${unpublishedNames || 'your pass'}, so a day with no mark may still be blocked.`}
          />
        )}
        <PillButton
          label="Find a day"
          icon="search"
          onPress={() => openScreen('FindDay')}
        />
        <PlannedVisitList
          cards={plannedVisitCards.filter(
            ({ description }) =>
              getMonthStart(description.plannedVisit.date) === monthStart,
          )}
        />
        <SectionTitle title="Events" detail={formatMonth(monthStart)} />
      </ListBody>
      {selectedDate && (
        <DayDialog
          date={selectedDate}
          {...describeSelectedDay(
            context,
            { parkIds, holderId },
            { date: selectedDate, now },
          )}
          planLabel={selectedPlan ? 'Edit plan' : 'Plan this day'}
          onPlan={
            (selectedPlan || (holders.length > 0 && selectedDate >= today)) &&
            planSelectedDate
          }
          onOpenEvent={eventId => openScreen('EventDetail', { eventId })}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </ScreenFrame>
  );
};

export default CalendarScreen;
