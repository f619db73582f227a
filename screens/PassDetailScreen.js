import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import CatalogNote from '../components/catalog/CatalogNote';
import ButtonRow from '../components/common/ButtonRow';
import ConfirmDialog from '../components/common/ConfirmDialog';
import IconButton from '../components/common/IconButton';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import ScareSeasonSection from '../components/nights/ScareSeasonSection';
import LockNotice from '../components/passes/LockNotice';
import PassCard from '../components/payback/PassCard';
import PaybackSection from '../components/payback/PaybackSection';
import PerksSection from '../components/perks/PerksSection';
import { useAction } from '../hooks/useAction';
import { useCatalogStatus } from '../hooks/useCatalogStatus';
import { usePassContext } from '../hooks/usePassContext';
import { getEventName } from '../services/catalog/catalogService';
import { summarizeSeason } from '../services/nights/seasonService';
import { isRenewable } from '../services/passes/termService';
import { buildPaybackChart } from '../services/payback/chartService';
import { listSavingSources } from '../services/payback/paybackService';
import { listPerkRows } from '../services/perks/perkService';
import { deletePass, setPerkMuted } from '../store/ledgerThunks';
import { getPassSummary } from '../store/passSelectors';
import { requestNotifications } from '../store/permissionThunks';
import { selectNotificationPermission } from '../store/selectors';
import { useToast } from '../utils/useToast';

const PassDetailScreen = ({ navigation, route }) => {
  const { passId } = route.params;
  const runAction = useAction();
  const showToast = useToast();
  const catalogStatus = useCatalogStatus();
  const notificationPermission = useSelector(selectNotificationPermission);
  const context = usePassContext(passId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const { catalog, ledger, pass, lockReason, today } = context;
  const summary = getPassSummary(context, pass);
  const perkRows = listPerkRows(context, ledger);
  const isEventPass = pass.kind === 'event';
  const seasonEventId = pass.eventId ?? ledger.nights[0]?.eventId;

  // A new visit scrolls the ring back into view.
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [ledger.visits.length]);

  const openScreen = (screenName, params) =>
    navigation.navigate(screenName, { passId, ...params });
  const openPaywall = () => navigation.navigate('Paywall');

  const confirmDelete = () => {
    setIsConfirmingDelete(false);
    runAction(deletePass(passId), () => showToast({ message: 'Pass deleted' }));
  };

  const footer = (
    <ButtonRow>
      {isEventPass ? (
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
        <PassCard summary={summary} />
        {seasonEventId && (
          <ScareSeasonSection
            eventName={getEventName(catalog, seasonEventId)}
            season={summarizeSeason(catalog, ledger)}
            onOpenNight={nightId => openScreen('NightDetail', { nightId })}
          />
        )}
        <PaybackSection
          summary={summary}
          chart={buildPaybackChart(summary, today)}
          sources={listSavingSources(ledger, catalog)}
        />
        {(!isEventPass || perkRows.length > 0) && (
          <>
            <PerksSection
              rows={perkRows}
              onUse={perkId =>
                lockReason
                  ? openPaywall()
                  : openScreen('LogPerkUse', { perkId })
              }
              onMutedChange={(perkId, isMuted) =>
                runAction(setPerkMuted({ passId, perkId, isMuted }))
              }
              onEnableReminders={
                notificationPermission === 'undetermined' &&
                (() => runAction(requestNotifications()))
              }
            />
            <CatalogNote status={catalogStatus} />
          </>
        )}
        {!isEventPass && (
          <ListCard>
            <ListRow
              icon="git-compare-outline"
              title="Is it worth renewing?"
              detail="Your visits against every tier and day tickets"
              onPress={() => openScreen('RenewalAdvice')}
            />
            {!lockReason && isRenewable(context.ledgers, pass) && (
              <ListRow
                icon="refresh-outline"
                title="Renew"
                detail="Start the next term and keep this one"
                onPress={() => openScreen('PassForm', { isRenewal: true })}
              />
            )}
          </ListCard>
        )}
        <PillButton
          label="Delete pass"
          icon="trash-outline"
          variant="danger"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ScrollBody>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete ${summary.name}?`}
          message="Everything logged on this pass goes with it. This can’t be undone."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScreenFrame>
  );
};

export default PassDetailScreen;
