import { createContext, useEffect, useMemo, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { colors, spacing } from '../../theme';
import { removeById, upsertById } from '../../utils/collections';
import FadeView, { FADE_DURATION_MS } from './FadeView';
import { DOUBLE_TAP_MS, useHasElapsed } from './useHasElapsed';
import { useReducedMotion } from './useReducedMotion';

export const DialogContext = createContext(null);
export const IsDialogOpenContext = createContext(false);

/**
 * Presents the mounted Dialogs one at a time, in one Modal. iOS drops a Modal that
 * opens while another is closing.
 */
const DialogHost = ({ children }) => {
  const fadeMs = useReducedMotion() ? 0 : FADE_DURATION_MS;
  const [dialogs, setDialogs] = useState([]);
  const [current] = dialogs;
  const closingId = current?.isClosing ? current.id : null;
  const canDismiss = useHasElapsed(DOUBLE_TAP_MS, current?.id);

  const registry = useMemo(
    () => ({
      showDialog: dialog => setDialogs(queue => upsertById(queue, dialog)),
      closeDialog: id =>
        setDialogs(queue =>
          queue[0]?.id === id
            ? upsertById(queue, { ...queue[0], isClosing: true })
            : removeById(queue, id),
        ),
    }),
    [],
  );

  useEffect(() => {
    const timer =
      closingId &&
      setTimeout(
        () => setDialogs(queue => removeById(queue, closingId)),
        fadeMs,
      );
    return () => clearTimeout(timer);
  }, [closingId, fadeMs]);

  const handleBackdropPress = () => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (canDismiss) {
      current.onClose();
    }
  };

  return (
    <DialogContext value={registry}>
      <IsDialogOpenContext value={Boolean(current)}>
        {children}
      </IsDialogOpenContext>
      {current && (
        <Modal
          transparent
          statusBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          aria-label={current.title}
          onRequestClose={current.onClose}
        >
          <FadeView
            key={current.id}
            isVisible={!current.isClosing}
            durationMs={fadeMs}
            aria-hidden={current.isClosing}
            style={styles.backdrop}
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              testID="dialog-backdrop"
              onPress={handleBackdropPress}
              style={StyleSheet.absoluteFill}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.center}>
              {current.content}
            </KeyboardAvoidingView>
            {current.isClosing && (
              <View style={StyleSheet.absoluteFill} collapsable={false} />
            )}
          </FadeView>
        </Modal>
      )}
    </DialogContext>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    padding: spacing.wide,
    backgroundColor: colors.backdrop,
  },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

export default DialogHost;
