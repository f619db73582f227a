import { View } from 'react-native';
import LinkButton from '../common/LinkButton';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';

const REMINDERS = [
  {
    setting: 'notifyPerks',
    icon: 'gift-outline',
    label: 'Perk reminders',
    detail: 'Before unused perks end',
  },
  {
    setting: 'notifyEarlyClose',
    icon: 'alarm-outline',
    label: 'Early close',
    detail: 'The morning one of your parks closes early or is shut',
  },
  {
    setting: 'notifyOnProperty',
    icon: 'location-outline',
    label: 'On-property reminder',
    detail:
      'Uses your location, even when the app is closed, to ask about a visit when you’re at a resort',
  },
  {
    setting: 'notifyRenewal',
    icon: 'refresh-outline',
    label: 'Renewal reminder',
    detail: 'Once, 30 days before a pass expires',
  },
];

const LOCATION_MESSAGES = {
  denied: 'Location is off for Gateworth, so the on-property reminder is off.',
  foreground:
    'To be reminded with your phone in your pocket, allow location all the time.',
};

const ReminderSettings = ({
  settings,
  notificationPermission,
  locationPermission,
  onChange,
  onAllowNotifications,
  onOpenNotificationSettings,
  onOpenLocationSettings,
}) => (
  <>
    {notificationPermission === 'undetermined' && (
      <Notice
        message="These reminders start once you allow notifications."
        action={{ label: 'Allow notifications', onPress: onAllowNotifications }}
      />
    )}
    <ListCard>
      {REMINDERS.map(({ setting, icon, label, detail }) =>
        notificationPermission === 'denied' ? (
          <View key={setting}>
            <ListRow icon={icon} title={label} detail={detail} />
            <LinkButton
              label="Enable in settings"
              onPress={onOpenNotificationSettings}
            />
          </View>
        ) : (
          <SwitchRow
            key={setting}
            icon={icon}
            label={label}
            detail={detail}
            isOn={settings[setting]}
            onChange={isOn => onChange(setting, isOn)}
          />
        ),
      )}
    </ListCard>
    {locationPermission in LOCATION_MESSAGES && (
      <Notice
        message={LOCATION_MESSAGES[locationPermission]}
        action={{
          label: 'Open location settings',
          onPress: onOpenLocationSettings,
        }}
      />
    )}
  </>
);

export default ReminderSettings;
