import { useContext, useId, useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from './AppText';
import { DialogContext } from './DialogHost';

/**
 * A centered dialog, open while mounted. DialogHost renders its content one commit later,
 * so a TextInput's state must be inside `children`: a late `value` resets the native text.
 */
const Dialog = ({ title, artwork, footer, onClose, children }) => {
  const id = useId();
  const { showDialog, closeDialog } = useContext(DialogContext);

  const content = (
    <View style={styles.dialog} onAccessibilityEscape={onClose}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {artwork}
        <AppText variant="heading" role="heading" aria-level={2} isCentered>
          {title}
        </AppText>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );

  // A layout effect, so that the content updates in the same frame.
  useLayoutEffect(() => showDialog({ id, title, content, onClose }));
  useLayoutEffect(() => () => closeDialog(id), [closeDialog, id]);

  return null;
};

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    borderRadius: radii.large,
    backgroundColor: colors.card,
  },
  footer: { paddingHorizontal: spacing.wide, paddingVertical: spacing.gap },
  content: { gap: spacing.gap, padding: spacing.wide },
});

export default Dialog;
