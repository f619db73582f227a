import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, spacing } from '../../theme';
import ScreenHeader from './ScreenHeader';
import Snackbar from './Snackbar';

/** The header, the content, the toast and a `footer` that stays above the keyboard. */
const ScreenFrame = ({
  title,
  onBack,
  headerActions,
  footer,
  isTab,
  children,
}) => {
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar already covers the bottom inset.
  const paddingBottom = isTab ? 0 : insets.bottom;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.page, { paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScreenHeader title={title} onBack={onBack}>
          {headerActions}
        </ScreenHeader>
        <View style={[layout.fill, sideInsets]}>
          {children}
          <Snackbar />
        </View>
        {footer && (
          <View style={[styles.footerBorder, sideInsets]}>
            <View style={[layout.column, styles.footer]}>{footer}</View>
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
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
});

export default ScreenFrame;
