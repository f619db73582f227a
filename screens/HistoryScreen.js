import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import ConfirmDialog from '../components/common/ConfirmDialog';
import EmptyState from '../components/common/EmptyState';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import SectionTitle from '../components/common/SectionTitle';
import SelectField from '../components/common/SelectField';
import HistoryRow from '../components/visits/HistoryRow';
import { useEntryDeletion } from '../hooks/useEntryDeletion';
import { compareCreationTimes } from '../services/passes/subscriptionService';
import { createPassOption } from '../services/payback/paybackPresenter';
import { listPasses } from '../services/records/ledgerService';
import {
  describeEntry,
  isRedemption,
  listHistorySections,
} from '../services/visits/historyService';
import { findOwningNight } from '../services/visits/visitService';
import { selectContext } from '../store/selectors';
import { layout, spacing } from '../theme';
import { formatMonth } from '../utils/dateFormats';
import { formatMoney } from '../utils/money';

const ALL_PASSES_OPTION = { value: '', label: 'All passes' };

const renderSectionHeader = ({ section }) => (
  <View style={styles.sectionHeader}>
    <SectionTitle
      title={formatMonth(section.key)}
      detail={`${formatMoney(section.totalCents)} saved`}
    />
  </View>
);

const HistoryScreen = ({ navigation }) => {
  const context = useSelector(selectContext);
  const deletion = useEntryDeletion();
  const [filterPassId, setFilterPassId] = useState('');
  const { ledgers } = context;
  const filterLedger = ledgers[filterPassId];
  const sections = useMemo(
    () =>
      listHistorySections(
        filterLedger ? [filterLedger] : Object.values(ledgers),
      ),
    [ledgers, filterLedger],
  );
  const passOptions = listPasses(ledgers)
    .sort(compareCreationTimes)
    .map(createPassOption);

  const openEntry = entry => {
    const { passId, id } = entry;
    const night = findOwningNight(ledgers[passId], id);
    if (night) {
      navigation.navigate('NightDetail', { passId, nightId: night.id });
    } else if (isRedemption(entry)) {
      navigation.navigate('LogPerkUse', { passId, redemptionId: id });
    } else {
      navigation.navigate('LogVisit', { passId, visitId: id });
    }
  };

  return (
    <ScreenFrame title="History" isTab>
      <SectionList
        sections={sections}
        initialNumToRender={12}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[layout.column, styles.content]}
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item }) => (
          <HistoryRow
            entry={describeEntry(context, item)}
            onOpen={() => openEntry(item)}
            onDelete={() => deletion.requestDelete(item)}
          />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            {passOptions.length > 1 && (
              <SelectField
                label="Pass"
                value={filterLedger ? filterPassId : ''}
                options={[ALL_PASSES_OPTION, ...passOptions]}
                onChange={setFilterPassId}
              />
            )}
            {sections.length > 0 && (
              <AppText variant="caption">
                Tap an entry to edit or delete it, or swipe it left to delete.
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={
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
        }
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
