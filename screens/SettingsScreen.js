import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import ButtonRow from '../components/common/ButtonRow';
import Card from '../components/common/Card';
import ConfirmDialog from '../components/common/ConfirmDialog';
import FileActionRow from '../components/common/FileActionRow';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import ReminderSettings from '../components/reminders/ReminderSettings';
import { useAction } from '../hooks/useAction';
import { useAdapters } from '../hooks/useAdapters';
import { useFileActions } from '../hooks/useFileActions';
import {
  openSystemSettings,
  requestNotifications,
  setReminderEnabled,
} from '../store/permissionThunks';
import {
  selectIsPro,
  selectLocationPermission,
  selectNotificationPermission,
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

const SettingsScreen = ({ navigation }) => {
  const { billing } = useAdapters();
  const runAction = useAction();
  const showToast = useToast();
  const fileActions = useFileActions();
  const settings = useSelector(selectSettings);
  const isPro = useSelector(selectIsPro);
  const notificationPermission = useSelector(selectNotificationPermission);
  const locationPermission = useSelector(selectLocationPermission);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  const confirmErase = () => {
    setIsConfirmingErase(false);
    runAction(eraseAllData(), () => {
      // Also replaces any toast whose Undo still holds an erased entry.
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
        <ListCard>
          <FileActionRow
            icon="save-outline"
            title="Back up"
            detail={
              settings.lastBackupAt
                ? `Last backup shared ${formatTimestamp(settings.lastBackupAt)}`
                : 'Never backed up. This phone holds the only copy.'
            }
            action={fileActions.backUp}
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
            detail="From a CSV file with a date and a park"
            action={fileActions.importVisits}
          />
          <ListRow
            icon="lock-closed-outline"
            title="Privacy"
            detail="What stays here, and what doesn’t"
            onPress={() => navigation.navigate('Privacy')}
          />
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
      {isConfirmingErase && (
        <ConfirmDialog
          title="Erase all data?"
          message="Every pass, visit, perk use and night is removed from this phone. Only a backup can bring them back."
          confirmLabel="Erase"
          onConfirm={confirmErase}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </ScreenFrame>
  );
};

export default SettingsScreen;
