import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, sizes, spacing } from '../../theme';
import ScreenHeader from './ScreenHeader';
import Snackbar from './Snackbar';

/**
 * The header, the content, the toast and a `footer` that stays above the keyboard.
 * `contentWidth` aligns the header and footer with content that is wider than the usual column.
 */
const ScreenFrame = ({
  title,
  onBack,
  headerActions,
  footer,
  isTab,
  contentWidth,
  children,
}) => {
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar already covers the bottom inset.
  const paddingBottom = isTab ? 0 : insets.bottom;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const columnStyle = contentWidth
    ? { maxWidth: contentWidth + 2 * spacing.gutter }
    : null;
  return (
    <View style={[styles.page, { paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScreenHeader title={title} onBack={onBack} columnStyle={columnStyle}>
          {headerActions}
        </ScreenHeader>
        <View style={[layout.fill, sideInsets]}>
          {children}
          <Snackbar />
        </View>
        {footer && (
          <View style={[styles.footerBorder, sideInsets]}>
            <View style={[layout.column, columnStyle]}>
              <View style={styles.footer}>{footer}</View>
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footerBorder: { borderTopWidth: 1, borderTopColor: colors.raised },
  footer: {
    maxWidth: sizes.contentMaxWidth,
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
});

export default ScreenFrame;
