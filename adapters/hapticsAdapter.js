import HapticFeedback from 'react-native-haptic-feedback';

/** Both follow the system's settings, and never throw. */
export const haptics = {
  playImpact: () => HapticFeedback.trigger('impactLight'),
  playSuccess: () => HapticFeedback.trigger('notificationSuccess'),
};
