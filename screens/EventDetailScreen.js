import { View } from 'react-native';
import { useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import AppText from '../components/common/AppText';
import BadgeList from '../components/common/BadgeList';
import Card from '../components/common/Card';
import EmptyState from '../components/common/EmptyState';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import {
  listActiveRecords,
  resolveActiveRecords,
} from '../services/catalog/catalogService';
import {
  describeEvent,
  listEventMonths,
} from '../services/parks/eventPresenter';
import { listPasses } from '../services/records/ledgerService';
import { selectViewContext } from '../store/contexts';
import { colors, eventKindStyles } from '../theme';
import { formatHours } from '../utils/dateFormats';
import { formatMoney } from '../utils/money';

const EventDetailScreen = ({ navigation, route }) => {
  const { catalog, ledgers } = useSelector(selectViewContext);
  const catalogStatus = useCatalogStatus();
  const event = catalog.events[route.params.eventId];
  const { season, badges } = describeEvent(catalog, event);
  const kindStyle = eventKindStyles[event.kind];
  const houses = resolveActiveRecords(catalog.houses, event.houseIds);
  const heldPass = listPasses(ledgers).find(pass => pass.eventId === event.id);
  const sellsPasses = listActiveRecords(catalog.tiers).some(
    tier => tier.eventId === event.id,
  );

  if (event.retired) {
    return (
      <ScreenFrame title="Event" onBack={navigation.goBack}>
        <ScrollBody>
          <EmptyState
            icon="close-circle-outline"
            title={event.name}
            message="This event has been withdrawn."
          />
        </ScrollBody>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame title="Event" onBack={navigation.goBack}>
      <ScrollBody>
        <Card
          color={
            event.kind === 'halloween'
              ? colors.halloweenPanel
              : colors.greenPanel
          }
        >
          <ListRow
            icon={kindStyle.icon}
            iconColor={kindStyle.color}
            title={kindStyle.label}
          />
          <AppText variant="title" role="heading" aria-level={2}>
            {event.name}
          </AppText>
          <AppText>{season}</AppText>
          <BadgeList badges={badges} />
          {heldPass && (
            <PillButton
              label="Open your season"
              variant="halloween"
              onPress={() =>
                navigation.navigate('PassDetail', { passId: heldPass.id })
              }
            />
          )}
          {!heldPass && sellsPasses && event.kind === 'halloween' && (
            <PillButton
              label="Try the house tracker"
              variant="halloween"
              onPress={() => navigation.navigate('HouseTrackerDemo')}
            />
          )}
        </Card>
        <ListCard>
          {resolveActiveRecords(catalog.parks, event.parkIds).map(park => (
            <ListRow
              key={park.id}
              icon="location-outline"
              title={park.name}
              onPress={() =>
                navigation.navigate('ParkDetail', { parkId: park.id })
              }
            />
          ))}
          {event.open && event.close && (
            <ListRow icon="time-outline" title={formatHours(event)} />
          )}
          {event.nightPriceCents > 0 && (
            <ListRow
              icon="ticket-outline"
              title={`About ${formatMoney(event.nightPriceCents)} for one night`}
            />
          )}
        </ListCard>
        <SectionTitle title="Dates" />
        {event.provisional && (
          <AppText>These dates aren’t confirmed, and may move.</AppText>
        )}
        {event.partialDates && (
          <AppText>
            It also runs on other dates between these, which aren’t known yet.
          </AppText>
        )}
        <ListCard>
          {listEventMonths(event).map(({ title, days }) => (
            <View key={title} accessible>
              <AppText variant="label">{title}</AppText>
              <AppText>{days}</AppText>
            </View>
          ))}
        </ListCard>
        {houses.length > 0 && (
          <>
            <SectionTitle title="Houses" />
            <ListCard>
              {houses.map(house => (
                <AppText key={house.id}>{house.name}</AppText>
              ))}
            </ListCard>
          </>
        )}
        <CatalogNote status={catalogStatus} />
      </ScrollBody>
    </ScreenFrame>
  );
};

export default EventDetailScreen;
