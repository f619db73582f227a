import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import AppText from '../components/common/AppText';
import Badge from '../components/common/Badge';
import ListCard from '../components/common/ListCard';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import EventRow from '../components/parks/EventRow';
import ParkDaySummary from '../components/parks/ParkDaySummary';
import { MAX_DATE } from '../functions/contract/calendarDates';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import {
  getAdmission,
  getAdmissionBadge,
} from '../services/parks/admissionService';
import {
  describeEvent,
  listEventsInRange,
} from '../services/parks/eventService';
import {
  describeParkDay,
  getCrowdBadge,
  listForecastDates,
} from '../services/parks/parkDayService';
import { getPassName } from '../services/records/ledgerService';
import { selectParkContext } from '../store/parkSelectors';
import { selectNow } from '../store/selectors';
import { layout } from '../theme';
import { formatWeekdayDate } from '../utils/dateFormats';

const UPCOMING_EVENT_COUNT = 3;
const ALL_ADMITTED_BADGE = {
  label: 'Good to go',
  tone: 'success',
  icon: 'checkmark',
  isFilled: true,
};

const ParkDetailScreen = ({ navigation, route }) => {
  const context = useSelector(selectParkContext);
  const now = useSelector(selectNow);
  const catalogStatus = useCatalogStatus();
  const { catalog, passes, today } = context;
  const park = catalog.parks[route.params.parkId];
  const currentDay = describeParkDay({ ...context, passes: [] }, park, today);
  const forecast = listForecastDates(today).map(date =>
    describeParkDay(context, park, date),
  );
  const occurrences = listEventsInRange(
    catalog,
    [park.id],
    today,
    MAX_DATE,
  ).slice(0, UPCOMING_EVENT_COUNT);

  return (
    <ScreenFrame title={park.name} onBack={navigation.goBack}>
      <ScrollBody
        isRefreshing={catalogStatus.isPulling}
        onRefresh={catalogStatus.refresh}
      >
        <ListCard>
          <ParkDaySummary
            title={`Today, ${formatWeekdayDate(today)}`}
            titleBadge={getCrowdBadge(currentDay.parkDay, now)}
            day={currentDay}
          />
          {!currentDay.parkDay.closed &&
            passes.map(pass => (
              <View key={pass.id} accessible style={layout.tightStack}>
                <AppText variant="label">{getPassName(pass)}</AppText>
                <Badge
                  {...getAdmissionBadge(
                    getAdmission(catalog, pass, park.id, today),
                  )}
                />
              </View>
            ))}
        </ListCard>
        <CatalogNote status={catalogStatus} />

        <SectionTitle title="Upcoming events" />
        <ListCard>
          {occurrences.length === 0 && (
            <AppText>No events are listed for this park.</AppText>
          )}
          {occurrences.map(({ event, dates }) => (
            <EventRow
              key={event.id}
              description={describeEvent(catalog, event)}
              date={dates[0]}
              onPress={() =>
                navigation.navigate('EventDetail', { eventId: event.id })
              }
            />
          ))}
        </ListCard>

        <SectionTitle title="Next 14 days" />
        {forecast.some(day => day.admitsAllPasses) && (
          <AppText variant="caption">
            “Good to go” marks the days on which all your passes for this park
            get in.
          </AppText>
        )}
        <ListCard>
          {forecast.map(day => (
            <ParkDaySummary
              key={day.date}
              title={formatWeekdayDate(day.date)}
              titleBadge={day.admitsAllPasses && ALL_ADMITTED_BADGE}
              day={
                day.admitsAllPasses
                  ? { ...day, badges: day.earlyCloseBadges }
                  : day
              }
            />
          ))}
        </ListCard>
      </ScrollBody>
    </ScreenFrame>
  );
};

export default ParkDetailScreen;
