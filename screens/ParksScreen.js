import { useSelector } from 'react-redux';
import CatalogAge from '../components/catalog/CatalogAge';
import CatalogNote from '../components/catalog/CatalogNote';
import CatalogPlaceholder from '../components/catalog/CatalogPlaceholder';
import Card from '../components/common/Card';
import IconButton from '../components/common/IconButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import ParkGroup from '../components/parks/ParkGroup';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { listParks } from '../services/catalog/catalogService';
import {
  describeParkNow,
  groupRowsByResort,
} from '../services/parks/parkDayPresenter';
import { selectHeldParks, selectHeldParksToday } from '../store/parkSelectors';
import { selectContextWithoutVisits } from '../store/passSelectors';
import { selectNow } from '../store/selectors';
import { subtractItems } from '../utils/collections';

const ParksScreen = ({ navigation }) => {
  const context = useSelector(selectContextWithoutVisits);
  const heldParks = useSelector(selectHeldParks);
  const heldGroups = useSelector(selectHeldParksToday);
  const now = useSelector(selectNow);
  const catalogStatus = useCatalogStatus();
  const scrollRef = useTabScrollRef();
  const { catalog } = context;
  const otherGroups = groupRowsByResort(
    catalog,
    subtractItems(listParks(catalog), heldParks).map(park =>
      describeParkNow(context, park, now),
    ),
  );

  const renderSection = (title, groups) =>
    groups.length > 0 && (
      <>
        {title && <SectionTitle title={title} />}
        {groups.map(group => (
          <Card key={group.resortId}>
            <ParkGroup
              group={group}
              hasTitle
              onOpenPark={parkId =>
                navigation.navigate('ParkDetail', { parkId })
              }
            />
          </Card>
        ))}
      </>
    );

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
        ref={scrollRef}
        isRefreshing={catalogStatus.isPulling}
        onRefresh={catalogStatus.refresh}
      >
        {catalogStatus.hasCatalog ? (
          <CatalogAge status={catalogStatus} />
        ) : (
          <CatalogPlaceholder status={catalogStatus} />
        )}
        {renderSection('Your parks', heldGroups)}
        {renderSection(heldGroups.length > 0 && 'Other parks', otherGroups)}
        {catalogStatus.hasCatalog && <CatalogNote />}
      </ScrollBody>
    </ScreenFrame>
  );
};

export default ParksScreen;
