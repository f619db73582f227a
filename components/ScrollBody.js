import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { colors, layout, spacing } from '../theme';

const ScrollBody = ({ ref, isRefreshing = false, onRefresh, children }) => (
  <ScrollView
    ref={ref}
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[layout.column, styles.content]}
    refreshControl={
      onRefresh && (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.sage}
          colors={[colors.forest]}
        />
      )
    }
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    padding: spacing.gutter,
    paddingBottom: 2 * spacing.gutter,
  },
});

export default ScrollBody;
