import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS, useHasElapsed } from './useHasElapsed';

/**
 * Ignores taps for a moment after it mounts or `resetKey` changes. It goes around controls that
 * write on one tap and can appear under the finger, between the two taps of a double tap.
 */
const DoubleTapGuard = ({ resetKey, style, children }) => {
  const isTappable = useHasElapsed(DOUBLE_TAP_MS, resetKey);
  return (
    <View collapsable={false} style={[style, !isTappable && styles.inert]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  inert: { pointerEvents: 'box-only' },
});

export default DoubleTapGuard;
