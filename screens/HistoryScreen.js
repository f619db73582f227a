import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import { getBodyScrollProps } from '../components/common/bodyScrollProps';
import ConfirmDialog from '../components/common/ConfirmDialog';
import EmptyState from '../components/common/EmptyState';
import FieldRow from '../components/common/FieldRow';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import SectionTitle from '../components/common/SectionTitle';
import SelectField from '../components/common/SelectField';
import TextField from '../components/common/TextField';
import HolderFilter from '../components/passes/HolderFilter';
import HistoryRow from '../components/visits/HistoryRow';
import { useActivityDeletion } from '../hooks/useActivityDeletion';
import { useTabScrollRef } from '../hooks/useTabScrollRef';
import { isHousehold } from '../services/passes/holderService';
import { listHolderOptions } from '../services/passes/passPresenter';
import { listVisitedParkIds } from '../services/records/activityService';
import { listPasses } from '../services/records/ledgerService';
import { countLoggedRecords } from '../services/records/limitService';
import {
  describeActivities,
  getActivityRoute,
} from '../services/visits/historyPresenter';
import {
  filterHistoryItems,
  groupItemsByMonth,
  listHistoryItems,
} from '../services/visits/historyService';
import { createParkOption } from '../services/visits/visitPresenter';
import { selectViewContext } from '../store/contexts';
import { layout, spacing } from '../theme';
import {
  findById,
  listUnique,
  memoizeByObject,
  sortBy,
  sumBy,
} from '../utils/collections';
import { formatMonth } from '../utils/dateFormats';
import { formatMoney } from '../utils/money';
import { formatCount } from '../utils/text';
import { useStableCallback } from '../utils/useStableCallback';

const renderSectionHeader = ({ section }) => (
  <View style={styles.sectionHeader}>
    <SectionTitle
      title={formatMonth(section.key)}
      detail={`${formatMoney(section.totalCents)} saved`}
    />
  </View>
);

const HistoryScreen = ({ navigation, route }) => {
  const context = useSelector(selectViewContext);
  const deletion = useActivityDeletion();
  const scrollRef = useTabScrollRef();
  const [query, setQuery] = useState('');
  const [chosenParkId, setChosenParkId] = useState('');
  const { catalog, ledgers, holders } = context;
  const holderId = findById(holders, route.params?.holderId)?.id ?? '';

  const { allItems, visitedParkIds } = useMemo(() => {
    const ledgerList = listPasses(ledgers)
      .filter(pass => !holderId || pass.holderId === holderId)
      .map(pass => ledgers[pass.id]);
    return {
      allItems: listHistoryItems(ledgerList),
      visitedParkIds: listUnique(
        ledgerList.flatMap(({ visits }) => listVisitedParkIds(visits)),
      ),
    };
  }, [ledgers, holderId]);
  const parkId = visitedParkIds.includes(chosenParkId) ? chosenParkId : '';
  const sections = useMemo(
    () =>
      groupItemsByMonth(
        filterHistoryItems(context, allItems, { query, parkId }),
      ),
    [context, allItems, query, parkId],
  );
  const hasHistory = Object.values(ledgers).some(
    ledger => countLoggedRecords(ledger) > 0,
  );

  const openItem = useStableCallback(item =>
    navigation.navigate(...getActivityRoute(ledgers, item.activities[0])),
  );
  const deleteItem = useStableCallback(item =>
    deletion.requestDelete(item.activities[0]),
  );
  const describeItem = useMemo(
    () => memoizeByObject(item => describeActivities(context, item.activities)),
    [context],
  );

  const filters = (
    <View style={layout.stack}>
      <TextField
        label="Search"
        placeholder="A note, park or perk"
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={100}
        value={query}
        onChange={setQuery}
      />
      <FieldRow>
        {isHousehold(context) && (
          <HolderFilter
            options={listHolderOptions(holders)}
            value={holderId}
            onChange={id => navigation.setParams({ holderId: id })}
          />
        )}
        {visitedParkIds.length > 1 && (
          <SelectField
            label="Park"
            value={parkId}
            options={[
              { value: '', label: 'All parks' },
              ...sortBy(
                visitedParkIds.map(id => createParkOption(catalog, id)),
                option => option.label,
              ),
            ]}
            onChange={setChosenParkId}
          />
        )}
      </FieldRow>
      <AppText variant="label" aria-live="polite">
        {`${formatCount(
          sumBy(sections, ({ data }) => data.length),
          'entry',
          'entries',
        )} · ${formatMoney(sumBy(sections, ({ totalCents }) => totalCents))} in all`}
      </AppText>
    </View>
  );

  const emptyState = hasHistory ? (
    <EmptyState
      icon="search-outline"
      title="Nothing matches"
      message="Try fewer words, or another person or park."
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title="Nothing logged yet"
      message="Your visits and perk uses appear here, each with what it saved you."
    >
      <PillButton
        label="Go to your passes"
        onPress={() => navigation.navigate('Home')}
      />
    </EmptyState>
  );

  return (
    <ScreenFrame title="History" isTab>
      <SectionList
        ref={scrollRef}
        {...getBodyScrollProps({})}
        sections={sections}
        initialNumToRender={10}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[layout.column, styles.content]}
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item }) => (
          <HistoryRow
            item={item}
            row={describeItem(item)}
            onOpen={openItem}
            onDelete={deleteItem}
          />
        )}
        ListHeaderComponent={hasHistory ? filters : null}
        ListEmptyComponent={emptyState}
      />
      {deletion.prompt && <ConfirmDialog {...deletion.prompt} />}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter },
  sectionHeader: { paddingTop: spacing.small },
});

export default HistoryScreen;
