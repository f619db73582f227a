import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import ParkField from '../components/catalog/ParkField';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import ChipField from '../components/common/ChipField';
import ChipGroup from '../components/common/ChipGroup';
import Disclosure from '../components/common/Disclosure';
import EmptyState from '../components/common/EmptyState';
import ListBody from '../components/common/ListBody';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ParkDaySummary from '../components/parks/ParkDaySummary';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import {
  describeCriteria,
  describeFoundDay,
  explainNoDays,
  HORIZON_OPTIONS,
} from '../services/parks/dayFinderPresenter';
import {
  createDayCriteria,
  findBestDays,
  listSearchableParks,
} from '../services/parks/dayFinderService';
import { formatOutlookCredit } from '../services/parks/parkDayPresenter';
import { isHousehold } from '../services/passes/holderService';
import { listHolderOptions } from '../services/passes/passPresenter';
import { createParkOption } from '../services/visits/visitPresenter';
import { selectContextWithoutVisits } from '../store/passSelectors';
import { colors, layout, sizes } from '../theme';
import { formatNearbyDate } from '../utils/dateFormats';

const WEEKDAY_OPTIONS = [
  { value: true, label: 'Weekends' },
  { value: false, label: 'Any day' },
];

const FindDayScreen = ({ navigation }) => {
  const context = useSelector(selectContextWithoutVisits);
  const catalogStatus = useCatalogStatus();
  const [criteria, setCriteria] = useState(() => createDayCriteria(context));
  const days = useMemo(
    () => findBestDays(context, criteria),
    [context, criteria],
  );
  const { catalog, holders } = context;
  const parks = listSearchableParks(context);

  const getFieldProps = field => ({
    value: criteria[field],
    onChange: value => setCriteria({ ...criteria, [field]: value }),
  });

  const renderDay = ({ item: day, index }) => (
    <Card color={index === 0 ? colors.greenPanel : colors.card}>
      <View style={[layout.wrap, styles.titleRow]}>
        <AppText variant="heading" role="heading" aria-level={2}>
          {formatNearbyDate(day.date, context.today)}
        </AppText>
        {holders.length > 0 && (
          <PillButton
            label="Plan this day"
            variant={index === 0 ? 'primary' : 'secondary'}
            onPress={() =>
              navigation.navigate('PlanVisit', {
                date: day.date,
                parkIds: [day.park.id],
                holderIds: criteria.holderIds,
              })
            }
            style={styles.planButton}
          />
        )}
      </View>
      <ParkDaySummary row={describeFoundDay(context, criteria, day)} />
    </Card>
  );

  return (
    <ScreenFrame title="Find a day" onBack={navigation.goBack}>
      <ListBody
        data={days}
        initialNumToRender={4}
        keyExtractor={day => day.date}
        renderItem={renderDay}
        ListEmptyComponent={
          days.length === 0 ? (
            <EmptyState
              icon="calendar-clear-outline"
              title="No day works"
              message={explainNoDays(context, criteria).join(' ')}
            >
              {criteria.isWeekendOnly && (
                <PillButton
                  label="Try weekdays too"
                  onPress={() =>
                    setCriteria({ ...criteria, isWeekendOnly: false })
                  }
                />
              )}
            </EmptyState>
          ) : null
        }
        ListFooterComponent={
          <CatalogNote
            status={catalogStatus}
            credit={formatOutlookCredit(parks)}
          />
        }
      >
        <ChipGroup
          label="Days"
          options={WEEKDAY_OPTIONS}
          {...getFieldProps('isWeekendOnly')}
        />
        <Disclosure
          label={
            isHousehold(context)
              ? 'Who, where and how far ahead'
              : 'Where and how far ahead'
          }
          detail={describeCriteria(context, criteria)}
        >
          {isHousehold(context) && (
            <ChipField
              label="Who"
              options={listHolderOptions(holders)}
              value={criteria.holderIds}
              onChange={holderIds =>
                holderIds.length > 0 && setCriteria({ ...criteria, holderIds })
              }
            />
          )}
          <ParkField
            label="Parks"
            options={parks.map(park => createParkOption(catalog, park.id))}
            {...getFieldProps('parkIds')}
          />
          <ChipField
            label="How far ahead"
            options={HORIZON_OPTIONS}
            {...getFieldProps('dayCount')}
          />
        </Disclosure>
      </ListBody>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  planButton: { minHeight: sizes.touchTarget },
});

export default FindDayScreen;
