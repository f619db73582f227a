import { Keyboard, RefreshControl, StyleSheet } from 'react-native';
import { colors, layout, spacing } from '../../theme';

/** The ScrollView props that ScrollBody and ListBody share. */
export const getBodyScrollProps = ({ isRefreshing = false, onRefresh }) => ({
  tabIndex: 0,
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: Keyboard.dismiss,
  contentContainerStyle: [layout.column, styles.content],
  refreshControl: onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.sage}
      colors={[colors.forest]}
    />
  ),
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingBottom: 2 * spacing.gutter,
  },
});
