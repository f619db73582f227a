import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from './AppText';

/** A centred dialog, visible while mounted. */
const Dialog = ({ title, artwork, footer, onClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    aria-label={title}
    onRequestClose={onClose}
  >
    <View style={styles.backdrop}>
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
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.wide,
    backgroundColor: colors.backdrop,
  },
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
