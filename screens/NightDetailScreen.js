import { useMemo } from 'react';
import ButtonRow from '../components/common/ButtonRow';
import Card from '../components/common/Card';
import ConfirmDialog from '../components/common/ConfirmDialog';
import IconButton from '../components/common/IconButton';
import ListRow from '../components/common/ListRow';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import NightTracker from '../components/nights/NightTracker';
import LockNotice from '../components/passes/LockNotice';
import { useAction } from '../hooks/useAction';
import { useEntryDeletion } from '../hooks/useEntryDeletion';
import { useNight } from '../hooks/useNight';
import { getVisitSaving } from '../services/records/ledgerService';
import { FINISHED_NIGHT_MESSAGE } from '../services/visits/visitService';
import {
  rateHouse,
  setNightState,
  stampHouse,
  unstampHouse,
} from '../store/ledgerThunks';
import { formatWeekdayDate } from '../utils/dateFormats';
import { formatMoney } from '../utils/money';

const NightDetailScreen = ({ navigation, route }) => {
  const { passId, nightId } = route.params;
  const runAction = useAction();
  const deletion = useEntryDeletion();
  const { night, visit, lockReason, ...tracker } = useNight(route.params);
  const isFinished = night.state === 'finished';
  const isEditable = !isFinished && !lockReason;

  // Stable, so that a stamp redraws only its own row.
  const houseActions = useMemo(
    () => ({
      stamp: houseId => runAction(stampHouse({ passId, nightId, houseId })),
      rate: (houseId, rating) =>
        runAction(rateHouse({ passId, nightId, houseId, rating })),
      unstamp: houseId => runAction(unstampHouse({ passId, nightId, houseId })),
    }),
    [runAction, passId, nightId],
  );

  const openShareCard = () =>
    navigation.navigate('ShareCard', { passId, nightId });
  const finishNight = () =>
    runAction(
      setNightState({ passId, nightId, state: 'finished' }),
      openShareCard,
    );
  const reopenNight = () =>
    runAction(setNightState({ passId, nightId, state: 'open' }));

  const footer = isEditable ? (
    <PillButton
      label="Finish night"
      variant="halloween"
      onPress={finishNight}
    />
  ) : (
    <ButtonRow>
      {!lockReason && (
        <PillButton label="Reopen" variant="secondary" onPress={reopenNight} />
      )}
      <PillButton
        label="Share card"
        variant="halloween"
        onPress={openShareCard}
      />
    </ButtonRow>
  );

  return (
    <ScreenFrame
      title={formatWeekdayDate(night.date)}
      onBack={navigation.goBack}
      headerActions={
        !isFinished && (
          <IconButton
            label="Delete night"
            icon="trash-outline"
            onPress={() => deletion.requestDelete(visit)}
          />
        )
      }
      footer={footer}
    >
      <ScrollBody>
        <LockNotice
          reason={lockReason}
          onUpgrade={() => navigation.navigate('Paywall')}
        />
        {isFinished && !lockReason && (
          <Notice message={FINISHED_NIGHT_MESSAGE} />
        )}
        <NightTracker
          {...tracker}
          actions={isEditable ? houseActions : undefined}
        />
        <Card>
          <ListRow
            icon="ticket-outline"
            title={`This night saved ${formatMoney(getVisitSaving(visit))}`}
            detail={visit.note}
            onPress={
              isEditable &&
              (() =>
                navigation.navigate('LogVisit', { passId, visitId: visit.id }))
            }
          />
        </Card>
      </ScrollBody>
      {deletion.prompt && <ConfirmDialog {...deletion.prompt} />}
    </ScreenFrame>
  );
};

export default NightDetailScreen;
