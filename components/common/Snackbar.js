import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing, statusColors } from '../../theme';
import Announcement from './Announcement';
import LinkButton from './LinkButton';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

/** The toast. `action` is { label, onPress }; `onDismiss` must be a stable function. */
const Snackbar = ({ message, isError, action, onDismiss }) => {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const durationMs = action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const color = isError ? colors.ink : colors.text;

  useEffect(() => {
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onDismiss]);

  return (
    <View
      style={[
        styles.toast,
        isError && styles.error,
        !action && styles.passive,
        { bottom: insets.bottom + BOTTOM_OFFSET * Math.max(fontScale, 1) },
      ]}
    >
      <Announcement
        message={message}
        variant="label"
        color={color}
        style={styles.message}
      />
      {action && <LinkButton color={color} isCentered {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.wide,
    borderRadius: radii.large,
    backgroundColor: colors.forest,
    boxShadow: `0 2px 12px ${colors.backdrop}`,
  },
  error: { backgroundColor: statusColors.error.onDark },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.gap },
});

export default Snackbar;
