import { useState } from 'react';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import ChipField from '../components/common/ChipField';
import ConfirmDialog from '../components/common/ConfirmDialog';
import DoubleTapGuard from '../components/common/DoubleTapGuard';
import IconButton from '../components/common/IconButton';
import ListRow from '../components/common/ListRow';
import NameDialog from '../components/common/NameDialog';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import HouseOptionsDialog from '../components/nights/HouseOptionsDialog';
import HouseRow from '../components/nights/HouseRow';
import ScareHeader from '../components/nights/ScareHeader';
import LockNotice from '../components/passes/LockNotice';
import { useAction } from '../hooks/useAction';
import { useActivityDeletion } from '../hooks/useActivityDeletion';
import { useNameSaver } from '../hooks/useNameSaver';
import { useNightActions } from '../hooks/useNightActions';
import { usePassLedger } from '../hooks/usePassLedger';
import { getEventName } from '../services/catalog/catalogService';
import { isHouseStamped } from '../services/nights/houseService';
import {
  listHouseRows,
  listStampFigures,
  RATING_NAMES,
} from '../services/nights/nightPresenter';
import { listGroupNights, toNightRef } from '../services/nights/nightService';
import { summarizeStamps } from '../services/nights/seasonService';
import { isHousehold } from '../services/passes/holderService';
import { sumSavings } from '../services/records/activityService';
import { MAX_TITLE_LENGTH } from '../services/records/recordSchemas';
import { listGroupVisits } from '../services/visits/groupService';
import { formatActivityHolders } from '../services/visits/historyPresenter';
import { FINISHED_NIGHT_MESSAGE } from '../services/visits/visitService';
import { createRecordId } from '../store/contexts';
import {
  deleteOwnHouse,
  saveOwnHouse,
  setNightState,
} from '../store/ledgerThunks';
import { layout } from '../theme';
import { findById, listUnique } from '../utils/collections';
import { formatWeekdayDate } from '../utils/dateFormats';
import { formatMoney } from '../utils/money';

const EVERYONE_VALUE = '';

const NightDetailScreen = ({ navigation, route }) => {
  const { passId, nightId } = route.params;
  const runAction = useAction();
  const saveName = useNameSaver();
  const deletion = useActivityDeletion();
  const { context, ledger } = usePassLedger(passId);
  const [chosenNightId, setChosenNightId] = useState(EVERYONE_VALUE);
  const [optionsHouseId, setOptionsHouseId] = useState(null);
  // The house being added or renamed, as { id, name }.
  const [namedHouse, setNamedHouse] = useState(null);

  const { catalog, ledgers, isPro } = context;
  const night = findById(ledger.nights, nightId);
  const visit = findById(ledger.visits, night.visitId);
  const groupNights = listUnique([night, ...listGroupNights(ledgers, night)]);
  const chosenNight = findById(groupNights, chosenNightId);
  const nights = chosenNight ? [chosenNight] : groupNights;
  const isFinished = groupNights.some(({ state }) => state === 'finished');
  const isEditable = isPro && !isFinished;
  const actions = useNightActions(nights, setOptionsHouseId);
  const rows = listHouseRows(context, nights);
  const optionsRow = rows.find(row => row.houseId === optionsHouseId);

  const openShareCard = () =>
    navigation.navigate('ShareCard', {
      kind: 'night',
      ...toNightRef(nights[0]),
    });
  const changeState = (state, onDone) =>
    runAction(
      setNightState({ nightRefs: groupNights.map(toNightRef), state }),
      onDone,
    );

  const listHouseOptions = ({ houseId, name, isOwn, rating, walkCount }) =>
    [
      walkCount > 1 && {
        title: 'Take back a walk',
        icon: 'remove-circle-outline',
        onPress: () => actions.countWalk(houseId, -1),
      },
      rating && {
        title: 'Clear rating',
        icon: 'skull-outline',
        onPress: () => actions.rateHouse(houseId, null),
      },
      walkCount > 0 && {
        title: 'Remove stamp',
        icon: 'close-circle-outline',
        onPress: () => actions.unstampHouse(houseId),
      },
      isOwn && {
        title: 'Rename house',
        icon: 'create-outline',
        onPress: () => setNamedHouse({ id: houseId, name }),
      },
      isOwn &&
        !isHouseStamped(ledgers, houseId) && {
          title: 'Remove house',
          icon: 'trash-outline',
          onPress: () => runAction(deleteOwnHouse(houseId)),
        },
    ].filter(Boolean);

  const footer = isEditable ? (
    <PillButton
      label="Finish night"
      variant="halloween"
      onPress={() => changeState('finished', openShareCard)}
    />
  ) : (
    <PillButton
      label="Share card"
      variant="halloween"
      onPress={openShareCard}
    />
  );

  return (
    <DoubleTapGuard style={layout.fill}>
      <ScreenFrame
        title={formatWeekdayDate(night.date)}
        onBack={navigation.goBack}
        headerActions={
          (!isFinished || !isPro) && (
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
            reason={
              !isPro &&
              'Changing a night needs Pro. Everything you logged is still here.'
            }
            onUpgrade={() => navigation.navigate('Paywall')}
          />
          {isFinished && isPro && (
            <Notice
              message={FINISHED_NIGHT_MESSAGE}
              action={{ label: 'Reopen', onPress: () => changeState('open') }}
            />
          )}
          <ScareHeader
            title={getEventName(catalog, night.eventId)}
            detail={formatActivityHolders(context, nights)}
            figures={listStampFigures(
              'Houses walked',
              summarizeStamps(rows.filter(row => row.walkCount > 0)),
            )}
          />
          {groupNights.length > 1 && (
            <ChipField
              label={isEditable ? 'Stamp and rate for' : 'Show'}
              options={[
                { value: EVERYONE_VALUE, label: 'Everyone' },
                ...groupNights.map(other => ({
                  value: other.id,
                  label: formatActivityHolders(context, [other]),
                })),
              ]}
              value={chosenNight?.id ?? EVERYONE_VALUE}
              onChange={setChosenNightId}
            />
          )}
          {rows.length === 0 && (
            <AppText>
              No houses are listed for this event. Add each one once, and it
              stays for the season.
            </AppText>
          )}
          {rows.map(row => (
            <HouseRow
              key={row.houseId}
              {...row}
              ratingNames={RATING_NAMES}
              actions={isEditable ? actions : undefined}
            />
          ))}
          {isEditable && (
            <PillButton
              label="Add a house"
              icon="add"
              variant="secondary"
              onPress={() => setNamedHouse({ id: createRecordId(), name: '' })}
            />
          )}
          <Card>
            <ListRow
              icon="ticket-outline"
              title={`This night saved ${formatMoney(sumSavings(listGroupVisits(ledgers, visit)))}`}
              detail={
                visit.note ||
                (isEditable &&
                  `Change the amount${isHousehold(context) ? ', who went' : ''} or the note`)
              }
              onPress={
                isEditable &&
                (() =>
                  navigation.navigate('LogVisit', {
                    passId,
                    visitId: visit.id,
                  }))
              }
            />
          </Card>
        </ScrollBody>
        {optionsRow && (
          <HouseOptionsDialog
            houseName={optionsRow.name}
            options={listHouseOptions(optionsRow)}
            onClose={() => setOptionsHouseId(null)}
          />
        )}
        {namedHouse && (
          <NameDialog
            title={namedHouse.name ? 'Rename house' : 'Add a house'}
            label="House name"
            initialText={namedHouse.name}
            maxLength={MAX_TITLE_LENGTH}
            saveLabel="Save house"
            onSave={name =>
              saveName(
                saveOwnHouse({
                  id: namedHouse.id,
                  eventId: night.eventId,
                  name,
                }),
              )
            }
            onClose={() => setNamedHouse(null)}
          />
        )}
        {deletion.prompt && <ConfirmDialog {...deletion.prompt} />}
      </ScreenFrame>
    </DoubleTapGuard>
  );
};

export default NightDetailScreen;
