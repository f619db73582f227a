import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import ButtonRow from '../components/common/ButtonRow';
import Card from '../components/common/Card';
import ConfirmDialog from '../components/common/ConfirmDialog';
import FileActionRow from '../components/common/FileActionRow';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import SwitchRow from '../components/common/SwitchRow';
import ReminderSettings from '../components/reminders/ReminderSettings';
import { useAction } from '../hooks/useAction';
import { useAdapters } from '../hooks/useAdapters';
import { useFileActions } from '../hooks/useFileActions';
import { usePrivacyPolicy } from '../hooks/usePrivacyPolicy';
import { describeDamage } from '../services/backup/promptPresenter';
import { setDeviceBackupEnabled } from '../store/deviceBackupThunks';
import {
  openSystemSettings,
  requestNotifications,
  setReminderEnabled,
} from '../store/permissionThunks';
import {
  selectHasFoundDeviceBackup,
  selectIsPro,
  selectLocationPermission,
  selectNotificationPermission,
  selectRecords,
  selectSettings,
} from '../store/selectors';
import { eraseAllData } from '../store/storageThunks';
import { restorePurchase } from '../store/subscriptionThunks';
import { colors } from '../theme';
import { formatTimestamp } from '../utils/dateFormats';
import { useToast } from '../utils/useToast';

const describeSubscription = (isPro, { proExpiresAt }) => {
  if (isPro) {
    return `Unlimited passes and event passes${proExpiresAt ? `, through ${formatTimestamp(proExpiresAt)}` : ''}.`;
  }
  return `One annual pass, with every feature.${proExpiresAt ? ` Pro ended on ${formatTimestamp(proExpiresAt)}.` : ''}`;
};

const describeBackup = ({ lastBackupAt, deviceBackup }) => {
  if (lastBackupAt) {
    return `Last backup ${formatTimestamp(lastBackupAt)}`;
  }
  return deviceBackup === 'on'
    ? 'Saves one file with everything'
    : 'Never backed up. This phone holds the only copy.';
};

const SettingsScreen = ({ navigation }) => {
  const { billing } = useAdapters();
  const runAction = useAction();
  const showToast = useToast();
  const fileActions = useFileActions();
  const openPrivacyPolicy = usePrivacyPolicy();
  const hasFoundDeviceBackup = useSelector(selectHasFoundDeviceBackup);
  const { damagedRecords } = useSelector(selectRecords);
  const settings = useSelector(selectSettings);
  const isPro = useSelector(selectIsPro);
  const notificationPermission = useSelector(selectNotificationPermission);
  const locationPermission = useSelector(selectLocationPermission);
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  const changeDeviceBackup = isEnabled =>
    hasFoundDeviceBackup
      ? setIsConfirmingReplace(true)
      : runAction(setDeviceBackupEnabled(isEnabled));

  const confirmReplace = () => {
    setIsConfirmingReplace(false);
    runAction(setDeviceBackupEnabled(true));
  };

  const confirmErase = () => {
    setIsConfirmingErase(false);
    runAction(eraseAllData(), () => {
      // Also replaces any toast whose Undo still holds an erased record.
      showToast({ message: 'All data erased' });
      navigation.popToTop();
    });
  };

  return (
    <ScreenFrame title="Settings" onBack={navigation.goBack}>
      <ScrollBody>
        <Card color={colors.greenPanel}>
          <AppText variant="heading">
            {isPro ? 'Pro plan' : 'Free plan'}
          </AppText>
          <AppText>{describeSubscription(isPro, settings)}</AppText>
          <ButtonRow>
            {!isPro && (
              <PillButton
                label="Upgrade"
                onPress={() => navigation.navigate('Paywall')}
              />
            )}
            {billing && (
              <PillButton
                label="Restore purchase"
                variant="secondary"
                onPress={() =>
                  runAction(restorePurchase(), () =>
                    showToast({ message: 'Pro restored' }),
                  )
                }
              />
            )}
          </ButtonRow>
        </Card>

        <SectionTitle title="Notifications" />
        <ReminderSettings
          settings={settings}
          notificationPermission={notificationPermission}
          locationPermission={locationPermission}
          onChange={(setting, isEnabled) =>
            runAction(setReminderEnabled(setting, isEnabled))
          }
          onAllowNotifications={() => runAction(requestNotifications())}
          onOpenNotificationSettings={() =>
            runAction(openSystemSettings('notifications'))
          }
          onOpenLocationSettings={() =>
            runAction(openSystemSettings('location'))
          }
        />

        <SectionTitle title="Your data" />
        {damagedRecords.length > 0 && (
          <Notice message={describeDamage(damagedRecords)} />
        )}
        <ListCard>
          {hasFoundDeviceBackup && (
            <FileActionRow
              icon="cloud-download-outline"
              title="Restore my passes"
              detail="From the copy that came with this phone"
              action={fileActions.restoreDeviceBackup}
            />
          )}
          <SwitchRow
            icon="cloud-outline"
            label="Copy in the phone’s backup"
            detail="Goes into your own iCloud or Google backup, and along to a new phone"
            isOn={settings.deviceBackup === 'on'}
            onChange={changeDeviceBackup}
          />
          <FileActionRow
            icon="save-outline"
            title="Back up"
            detail={describeBackup(settings)}
            action={fileActions.backUp}
          />
          <FileActionRow
            icon="paper-plane-outline"
            title="Send backup"
            detail="The same file, to another app"
            action={fileActions.sendBackup}
          />
          <FileActionRow
            icon="folder-open-outline"
            title="Restore backup"
            detail="Adds to what is on this phone"
            action={fileActions.restoreBackup}
          />
          <FileActionRow
            icon="share-outline"
            title="Export history"
            detail="A CSV file for Excel, Numbers or Sheets"
            action={fileActions.exportHistory}
          />
          <FileActionRow
            icon="download-outline"
            title="Import visits"
            detail="From an Excel or CSV file with dates and parks"
            action={fileActions.importVisits}
          />
          <ListRow
            icon="lock-closed-outline"
            title="Privacy"
            detail="What stays here, and what doesn’t"
            onPress={() => navigation.navigate('Privacy')}
          />
          {openPrivacyPolicy && (
            <ListRow
              icon="document-text-outline"
              title="Privacy policy"
              onPress={openPrivacyPolicy}
            />
          )}
        </ListCard>
        <PillButton
          label="Erase all data"
          icon="trash-outline"
          variant="danger"
          onPress={() => setIsConfirmingErase(true)}
        />
        <AppText variant="caption" isCentered>
          Gateworth is independent, and not affiliated with any park or resort.
        </AppText>
      </ScrollBody>
      {isConfirmingReplace && (
        <ConfirmDialog
          title="Replace the copy that came with this phone?"
          message="You haven’t restored it, so its passes and visits would be lost."
          confirmLabel="Replace"
          onConfirm={confirmReplace}
          onCancel={() => setIsConfirmingReplace(false)}
        />
      )}
      {isConfirmingErase && (
        <ConfirmDialog
          title="Erase all data?"
          message={`Every pass, visit, perk use and night is removed from this phone, with the copy for its backup. Only a backup file can bring them back.${isPro ? ' This doesn’t cancel Pro: Restore purchase brings it back.' : ''}`}
          confirmLabel="Erase"
          onConfirm={confirmErase}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </ScreenFrame>
  );
};

export default SettingsScreen;
