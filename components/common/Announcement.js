import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

/** Text that a screen reader speaks when it appears or changes. */
const Announcement = ({ message, ...textProps }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" {...textProps}>
      {message}
    </AppText>
  );
};

export default Announcement;
