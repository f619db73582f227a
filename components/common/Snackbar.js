import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, statusColors } from '../../theme';
import { useToast } from '../../utils/useToast';
import AppText from './AppText';
import FadeView from './FadeView';
import Icon from './Icon';
import LinkButton from './LinkButton';
import { VisibleToastContext } from './ToastHost';

/** The current toast. It is in the layout flow, not an overlay, so that it covers no control. */
const Snackbar = () => {
  const toast = useContext(VisibleToastContext);
  const showToast = useToast();
  if (!toast) {
    return null;
  }
  const { message, isError, action } = toast;
  const color = isError ? colors.ink : colors.text;

  const runToastAction = () => {
    showToast(null);
    action.onPress();
  };

  return (
    <FadeView
      isVisible={!toast.isClosing}
      durationMs={toast.fadeMs}
      style={[styles.toast, isError && styles.error]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={color}
      />
      <AppText
        role="alert"
        variant="label"
        color={color}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <LinkButton
          label={action.label}
          color={color}
          isCentered
          onPress={runToastAction}
        />
      )}
    </FadeView>
  );
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginVertical: spacing.small,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.large,
    backgroundColor: colors.forest,
  },
  error: { backgroundColor: statusColors.error.onDark },
  message: { flex: 1, paddingVertical: spacing.gap },
});

export default Snackbar;
