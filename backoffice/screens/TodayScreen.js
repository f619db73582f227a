import { useState } from 'react';
import AppText from '../../components/common/AppText';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import EmptyState from '../../components/common/EmptyState';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScrollBody from '../../components/common/ScrollBody';
import { buildParkDay } from '../../functions/contract/parkDays';
import { groupBy } from '../../utils/collections';
import { formatWeekdayDate } from '../../utils/dateFormats';
import EarlyCloseDialog from '../components/EarlyCloseDialog';
import ParkTodayRow from '../components/ParkTodayRow';
import RefreshNotice from '../components/RefreshNotice';
import ResortSection from '../components/ResortSection';
import { useIsDesktop } from '../hooks/useIsDesktop';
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
  const isDesktop = useIsDesktop();
  const runSave = useSaveAction();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const allStatuses = listParkStatuses(workspace);
  const dialogStatus = allStatuses.find(
    ({ park }) => park.id === dialog?.parkId,
  );
  const statusesByResort = groupBy(allStatuses, ({ park }) => park.resortId);

  const changeCrowd = (park, crowd) =>
    runSave(
      saveCrowdWord({ parkId: park.id, crowd }),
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
          <ResortSection
            key={resortId}
            resort={index.resorts.get(resortId)}
            isWide={isDesktop}
          >
            {statuses.map(status => (
              <ParkTodayRow
                key={status.park.id}
                status={status}
                isWide={isDesktop}
                onCrowdChange={crowd => changeCrowd(status.park, crowd)}
                onHoursChange={fields => restoreHours(status.park, fields)}
                onCloseEarly={() =>
                  setDialog({ parkId: status.park.id, kind: 'earlyClose' })
                }
                onCloseAllDay={() =>
                  setDialog({ parkId: status.park.id, kind: 'closure' })
                }
              />
            ))}
          </ResortSection>
        ))}
      </ScrollBody>
      {dialogStatus && dialog.kind === 'earlyClose' && (
        <EarlyCloseDialog
          status={dialogStatus}
          now={workspace.now}
          onSave={fields => changeHours(dialogStatus.park, fields)}
          onClose={closeDialog}
        />
      )}
      {dialogStatus && dialog.kind === 'closure' && (
        <ConfirmDialog
          title={`Close ${dialogStatus.park.name} today?`}
          message="Passholders will see it as closed all day."
          confirmLabel="Close park"
          onConfirm={() => changeHours(dialogStatus.park, { closed: true })}
          onCancel={closeDialog}
        />
      )}
    </ScreenFrame>
  );
};

export default TodayScreen;
