import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import ButtonRow from '../components/common/ButtonRow';
import Card from '../components/common/Card';
import ConfirmDialog from '../components/common/ConfirmDialog';
import IconButton from '../components/common/IconButton';
import ListRow from '../components/common/ListRow';
import NameDialog from '../components/common/NameDialog';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import ScareSeasonSection from '../components/nights/ScareSeasonSection';
import LockNotice from '../components/passes/LockNotice';
import PassCard from '../components/payback/PassCard';
import PaybackSection from '../components/payback/PaybackSection';
import PerksSection from '../components/perks/PerksSection';
import RecentActivities from '../components/visits/RecentActivities';
import { useAction } from '../hooks/useAction';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { useNameSaver } from '../hooks/useNameSaver';
import { usePassActions } from '../hooks/usePassActions';
import { usePassConfirmations } from '../hooks/usePassConfirmations';
import { usePassLedger } from '../hooks/usePassLedger';
import { describeSeason } from '../services/nights/nightPresenter';
import { getSeasonEventId } from '../services/nights/seasonService';
import { getHolderName } from '../services/passes/holderService';
import { buildPaybackChart } from '../services/payback/chartPresenter';
import {
  listSavingSources,
  summarizePass,
} from '../services/payback/paybackPresenter';
import { findPaybackPlannedVisit } from '../services/payback/paybackService';
import {
  listEndedOwnPerks,
  listPerkRows,
} from '../services/perks/perkPresenter';
import { MAX_NICKNAME_LENGTH } from '../services/records/recordSchemas';
import {
  describeOwnVisit,
  getActivityRoute,
} from '../services/visits/historyPresenter';
import { listVisitsLatestFirst } from '../services/visits/partyService';
import { shouldOfferPastVisits } from '../services/visits/pastVisitsService';
import { renameHolder, setPerkMuted } from '../store/ledgerThunks';
import { requestNotifications } from '../store/permissionThunks';
import { selectNotificationPermission } from '../store/selectors';
import { spacing } from '../theme';
import { formatWeekdayDate } from '../utils/dateFormats';

const LATEST_VISIT_COUNT = 3;

const renderRows = rows =>
  rows.length > 0 && (
    <Card style={styles.rows}>
      {rows.map(row => (
        <ListRow key={row.title + row.detail} {...row} />
      ))}
    </Card>
  );

const PassDetailScreen = ({ navigation, route }) => {
  const { passId } = route.params;
  const runAction = useAction();
  const saveName = useNameSaver();
  const catalogStatus = useCatalogStatus();
  const notificationPermission = useSelector(selectNotificationPermission);
  const { context, ledger, pass, lockReason } = usePassLedger(passId);
  // 'delete', 'stop', 'rename' or null
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const confirmation = usePassConfirmations(passId, closeDialog)[openDialog];
  const actions = usePassActions(passId, {
    onRename: () => setOpenDialog('rename'),
    onStopMonthly: () => setOpenDialog('stop'),
  });

  const { catalog, ledgers, today } = context;
  const summary = summarizePass(context, ledger);
  const perkRows = listPerkRows(context, ledger);
  const paybackPlan = findPaybackPlannedVisit(context, pass, summary.payback);

  // A new visit or price scrolls the ring back into view.
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [ledger.visits.length, passId, summary.payback.priceCents]);

  const openScreen = (screenName, params) =>
    navigation.navigate(screenName, { passId, ...params });
  const openPaywall = () => navigation.navigate('Paywall');
  const openEditor = (screenName, params) =>
    lockReason ? openPaywall() : openScreen(screenName, params);

  const latestItems = listVisitsLatestFirst(ledger.visits)
    .slice(0, LATEST_VISIT_COUNT)
    .map(visit => ({
      key: visit.id,
      row: describeOwnVisit(context, visit),
      onOpen: () => navigation.navigate(...getActivityRoute(ledgers, visit)),
    }));

  const footer = (
    <ButtonRow>
      {pass.kind === 'event' ? (
        <PillButton
          label="Add night"
          variant="halloween"
          onPress={() => openScreen('AddNight')}
        />
      ) : (
        <PillButton label="Log visit" onPress={() => openScreen('LogVisit')} />
      )}
      {perkRows.length > 0 && (
        <PillButton
          label="Log perk use"
          variant="secondary"
          onPress={() => openScreen('LogPerkUse')}
        />
      )}
    </ButtonRow>
  );

  return (
    <ScreenFrame
      title={summary.name}
      onBack={navigation.goBack}
      headerActions={
        !lockReason && (
          <IconButton
            label="Edit pass"
            icon="create-outline"
            onPress={() => openScreen('PassForm')}
          />
        )
      }
      footer={!lockReason && footer}
    >
      <ScrollBody ref={scrollRef}>
        <LockNotice reason={lockReason} onUpgrade={openPaywall} />
        <PassCard summary={summary}>
          {paybackPlan && (
            <ListRow
              icon="flag-outline"
              title={`Your planned day on ${formatWeekdayDate(paybackPlan.date)} would pay it back.`}
            />
          )}
        </PassCard>
        {!lockReason && shouldOfferPastVisits(ledger, today) && (
          <Card>
            <ListRow
              icon="calendar-outline"
              title="Been already?"
              detail="Tick the days on a calendar and catch up in a minute."
            />
            <PillButton
              label="Add past visits"
              variant="secondary"
              onPress={() => openScreen('PastVisits')}
            />
          </Card>
        )}
        {getSeasonEventId(ledger) && (
          <ScareSeasonSection
            season={describeSeason(context, ledger)}
            onOpenNight={nightId => openScreen('NightDetail', { nightId })}
            onShare={() => openScreen('ShareCard', { kind: 'season' })}
          />
        )}
        <PaybackSection
          summary={summary}
          chart={buildPaybackChart(summary, today)}
          sources={listSavingSources(catalog, ledger)}
        />
        {pass.kind === 'annual' && latestItems.length > 0 && (
          <RecentActivities
            items={latestItems}
            onOpenAll={() =>
              navigation.popTo('Tabs', {
                screen: 'History',
                params: { holderId: pass.holderId },
              })
            }
          />
        )}
        <PerksSection
          rows={perkRows}
          endedOwnPerks={listEndedOwnPerks(pass, today)}
          onUse={perkId => openEditor('LogPerkUse', { perkId })}
          onEditOwnPerk={ownPerkId => openEditor('OwnPerk', { ownPerkId })}
          onMutedChange={(perkId, isMuted) =>
            runAction(setPerkMuted({ passId, perkId, isMuted }))
          }
          onEnableReminders={
            notificationPermission === 'undetermined' &&
            (() => runAction(requestNotifications()))
          }
        />
        <CatalogNote status={catalogStatus} />
        {renderRows(actions.history)}
        {renderRows(actions.term)}
        <PillButton
          label="Delete pass"
          icon="trash-outline"
          variant="danger"
          onPress={() => setOpenDialog('delete')}
        />
      </ScrollBody>
      {confirmation && <ConfirmDialog {...confirmation} />}
      {openDialog === 'rename' && (
        <NameDialog
          title="Rename"
          label="Name"
          initialText={getHolderName(context, pass.holderId)}
          maxLength={MAX_NICKNAME_LENGTH}
          saveLabel="Save name"
          onSave={name => saveName(renameHolder({ id: pass.holderId, name }))}
          onClose={closeDialog}
        />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.tiny, paddingVertical: spacing.small },
});

export default PassDetailScreen;
