import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import ParkGlyph from '../components/catalog/ParkGlyph';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import ListCard from '../components/common/ListCard';
import Notice from '../components/common/Notice';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import EventRow from '../components/parks/EventRow';
import ParkDaySummary from '../components/parks/ParkDaySummary';
import {
  addDays,
  listDates,
  MAX_DATE,
} from '../functions/contract/calendarDates';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { describeEvent } from '../services/parks/eventPresenter';
import { listEventsInRange } from '../services/parks/eventService';
import {
  describeParkDay,
  describeParkNow,
  formatOutlookCredit,
} from '../services/parks/parkDayPresenter';
import { FORECAST_DAY_COUNT } from '../services/parks/parkDayService';
import { selectContextWithoutVisits } from '../store/passSelectors';
import { selectNow } from '../store/selectors';
import { colors } from '../theme';
import { formatWeekdayDate } from '../utils/dateFormats';

const UPCOMING_EVENT_COUNT = 3;

const ParkDetailScreen = ({ navigation, route }) => {
  const context = useSelector(selectContextWithoutVisits);
  const now = useSelector(selectNow);
  const catalogStatus = useCatalogStatus();
  const { catalog, today } = context;
  const park = catalog.parks[route.params.parkId];
  const forecast = listDates(
    addDays(today, 1),
    addDays(today, FORECAST_DAY_COUNT),
  ).map(date => describeParkDay(context, park, date));
  const occurrences = listEventsInRange(
    catalog,
    [park.id],
    today,
    MAX_DATE,
  ).slice(0, UPCOMING_EVENT_COUNT);

  return (
    <ScreenFrame
      title={park.name}
      headerActions={<ParkGlyph park={park} size={40} />}
      onBack={navigation.goBack}
    >
      <ScrollBody
        isRefreshing={catalogStatus.isPulling}
        onRefresh={catalogStatus.refresh}
      >
        {park.retired && (
          <Notice
            tone="warning"
            message="This park is no longer listed, so its hours aren’t kept up to date."
          />
        )}
        <Card color={colors.greenPanel}>
          <ParkDaySummary
            title={`Today, ${formatWeekdayDate(today)}`}
            row={describeParkNow(context, park, now)}
          />
        </Card>

        <SectionTitle title={`Next ${FORECAST_DAY_COUNT} days`} />
        <ListCard>
          {forecast.map(row => (
            <View key={row.date} accessible>
              <ParkDaySummary title={formatWeekdayDate(row.date)} row={row} />
            </View>
          ))}
        </ListCard>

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
        <CatalogNote
          status={catalogStatus}
          credit={formatOutlookCredit([park])}
        />
      </ScrollBody>
    </ScreenFrame>
  );
};

export default ParkDetailScreen;
