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
import WideSection from '../components/WideSection';
import { useDesktopWidth } from '../hooks/useDesktopWidth';
import { useIsDesktop } from '../hooks/useIsDesktop';
import { useSaveAction } from '../hooks/useSaveAction';
import { useWorkspace } from '../hooks/useWorkspace';
import { describeHours } from '../services/recordLabels';
import {
  buildParkDayChanges,
  CROWD_LABELS,
  listParkStatuses,
} from '../services/todayService';

const TodayScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const { index, today, saveChanges, saveCrowdWord } = workspace;
  const isDesktop = useIsDesktop();
  const tableWidth = useDesktopWidth();
  const runSave = useSaveAction();
  const [dialog, setDialog] = useState(null);
  const openDialog = (kind, { parkId, date }) =>
    setDialog({ kind, parkId, date });
  const closeDialog = () => setDialog(null);
  const allStatuses = listParkStatuses(workspace);
  // A dialog closes when its day ends, so that it cannot change the next one.
  const dialogStatus = allStatuses.find(
    ({ parkDay }) =>
      parkDay.parkId === dialog?.parkId && parkDay.date === dialog.date,
  );
  const statusesByResort = groupBy(allStatuses, ({ park }) => park.resortId);

  const changeCrowd = (park, crowd) =>
    runSave(
      saveCrowdWord({ parkId: park.id, crowd }),
      `${park.name}: ${CROWD_LABELS[crowd] ?? 'word cleared'}`,
    );

  /** Returns a message where the hours are invalid. */
  const changeHours = ({ park, parkDay }, fields) => {
    const { changes, fieldErrors } = buildParkDayChanges(
      index,
      parkDay,
      fields,
    );
    if (changes) {
      closeDialog();
      runSave(
        saveChanges(changes),
        `${park.name}: ${describeHours(buildParkDay(park, parkDay.date, changes[0].record))}`,
      );
    }
    return fieldErrors?.close;
  };

  const restoreHours = (status, fields) => {
    const message = changeHours(status, fields);
    if (message) {
      workspace.showToast({ message, isError: true });
    }
  };

  return (
    <ScreenFrame
      title={`Today, ${formatWeekdayDate(today)}`}
      contentWidth={tableWidth}
      onBack={navigation.goBack}
    >
      <ScrollBody>
        <WideSection width={tableWidth}>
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
                  onHoursChange={fields => restoreHours(status, fields)}
                  onCloseEarly={() => openDialog('earlyClose', status.parkDay)}
                  onCloseAllDay={() => openDialog('closure', status.parkDay)}
                />
              ))}
            </ResortSection>
          ))}
        </WideSection>
      </ScrollBody>
      {dialogStatus && dialog.kind === 'earlyClose' && (
        <EarlyCloseDialog
          status={dialogStatus}
          now={workspace.now}
          onSave={fields => changeHours(dialogStatus, fields)}
          onClose={closeDialog}
        />
      )}
      {dialogStatus && dialog.kind === 'closure' && (
        <ConfirmDialog
          title={`Close ${dialogStatus.park.name} today?`}
          message="Passholders will see it as closed all day."
          confirmLabel="Close park"
          onConfirm={() => changeHours(dialogStatus, { closed: true })}
          onCancel={closeDialog}
        />
      )}
    </ScreenFrame>
  );
};

export default TodayScreen;
