import { Fragment, useState } from 'react';
import AppText from '../../components/common/AppText';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import EmptyState from '../../components/common/EmptyState';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScrollBody from '../../components/common/ScrollBody';
import SectionTitle from '../../components/common/SectionTitle';
import { buildParkDay } from '../../functions/contract/parkDays';
import { groupBy } from '../../utils/collections';
import { formatWeekdayDate } from '../../utils/dateFormats';
import EarlyCloseDialog from '../components/EarlyCloseDialog';
import ParkTodayCard from '../components/ParkTodayCard';
import RefreshNotice from '../components/RefreshNotice';
import { useSaveAction } from '../hooks/useSaveAction';
import { useWorkspace } from '../hooks/useWorkspace';
import { describeHours } from '../services/recordLabels';
import {
  buildTodayChanges,
  CROWD_LABELS,
  listParkStatuses,
} from '../services/todayService';

const TodayScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const { index, today, saveChanges, saveCrowdWord } = workspace;
  const runSave = useSaveAction();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const statusesByResort = groupBy(
    listParkStatuses(workspace),
    ({ park }) => park.resortId,
  );

  const changeCrowd = (park, crowd) =>
    runSave(
      saveCrowdWord(park.id, crowd),
      `${park.name}: ${CROWD_LABELS[crowd] ?? 'word cleared'}`,
    );

  /** Returns a message where the hours are invalid. */
  const changeHours = (park, fields) => {
    const { changes, fieldErrors } = buildTodayChanges(
      workspace,
      park.id,
      fields,
    );
    if (changes) {
      closeDialog();
      runSave(
        saveChanges(changes),
        `${park.name}: ${describeHours(buildParkDay(park, today, changes[0].record))}`,
      );
    }
    return fieldErrors?.close;
  };

  const restoreHours = (park, fields) => {
    const message = changeHours(park, fields);
    if (message) {
      workspace.showToast({ message, isError: true });
    }
  };

  return (
    <ScreenFrame
      title={`Today, ${formatWeekdayDate(today)}`}
      onBack={navigation.goBack}
    >
      <ScrollBody>
        <RefreshNotice workspace={workspace} />
        {statusesByResort.size === 0 ? (
          <EmptyState
            icon="map-outline"
            title="No parks yet"
            message="Add one under Parks, and its day shows here."
          />
        ) : (
          <AppText>
            A crowd word that you choose replaces the one from wait times for
            two hours.
          </AppText>
        )}
        {[...statusesByResort].map(([resortId, statuses]) => (
          <Fragment key={resortId}>
            <SectionTitle title={index.resorts.get(resortId).name} />
            {statuses.map(status => (
              <ParkTodayCard
                key={status.park.id}
                status={status}
                onCrowdChange={crowd => changeCrowd(status.park, crowd)}
                onHoursChange={fields => restoreHours(status.park, fields)}
                onCloseEarly={() =>
                  setDialog({ ...status, kind: 'earlyClose' })
                }
                onCloseAllDay={() => setDialog({ ...status, kind: 'closure' })}
              />
            ))}
          </Fragment>
        ))}
      </ScrollBody>
      {dialog?.kind === 'earlyClose' && (
        <EarlyCloseDialog
          park={dialog.park}
          parkDay={dialog.parkDay}
          onSelect={close => changeHours(dialog.park, { close })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'closure' && (
        <ConfirmDialog
          title={`Close ${dialog.park.name} today?`}
          message="Passholders will see it as closed all day."
          confirmLabel="Close park"
          onConfirm={() => changeHours(dialog.park, { closed: true })}
          onCancel={closeDialog}
        />
      )}
    </ScreenFrame>
  );
};

export default TodayScreen;
