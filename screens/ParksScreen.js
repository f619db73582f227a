import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import CatalogPlaceholder from '../components/catalog/CatalogPlaceholder';
import Card from '../components/common/Card';
import IconButton from '../components/common/IconButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import ParkDaySummary from '../components/parks/ParkDaySummary';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { listParks, listResorts } from '../services/catalog/catalogService';
import {
  describeParkDay,
  getCrowdBadge,
} from '../services/parks/parkDayService';
import { selectParkContext, selectUserParks } from '../store/parkSelectors';
import { selectNow } from '../store/selectors';

const ParksScreen = ({ navigation }) => {
  const context = useSelector(selectParkContext);
  const userParks = useSelector(selectUserParks);
  const now = useSelector(selectNow);
  const catalogStatus = useCatalogStatus();

  const otherParks = listParks(context.catalog).filter(
    park => !userParks.includes(park),
  );
  const groups = [
    { title: 'Your parks', parks: userParks },
    ...listResorts(context.catalog).map(resort => ({
      title: resort.name,
      parks: otherParks.filter(park => park.resortId === resort.id),
    })),
  ].filter(({ parks }) => parks.length > 0);

  const renderPark = park => {
    const day = describeParkDay(context, park, context.today);
    return (
      <Card
        key={park.id}
        onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}
      >
        <ParkDaySummary
          title={park.name}
          titleBadge={getCrowdBadge(day.parkDay, now)}
          day={day}
        />
      </Card>
    );
  };

  return (
    <ScreenFrame
      title="Parks today"
      headerActions={
        <IconButton
          label="Refresh"
          icon="refresh"
          disabled={catalogStatus.isLoading}
          onPress={catalogStatus.refresh}
        />
      }
      isTab
    >
      <ScrollBody
        isRefreshing={catalogStatus.isPulling}
        onRefresh={catalogStatus.refresh}
      >
        {catalogStatus.hasCatalog ? (
          <CatalogNote status={catalogStatus} />
        ) : (
          <CatalogPlaceholder status={catalogStatus} />
        )}
        {groups.map(({ title, parks }) => (
          <Fragment key={title}>
            <SectionTitle title={title} />
            {parks.map(renderPark)}
          </Fragment>
        ))}
      </ScrollBody>
    </ScreenFrame>
  );
};

export default ParksScreen;
