import { FlatList, StyleSheet } from 'react-native';
import { layout, spacing } from '../theme';

/** As ScrollBody, for a long list: rows are drawn only near the screen. `children` go above them. */
const ListBody = ({ children, ...listProps }) => (
  <FlatList
    tabIndex={0}
    windowSize={5}
    ListHeaderComponent={<>{children}</>}
    ListHeaderComponentStyle={layout.stack}
    contentContainerStyle={[layout.column, styles.content]}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  content: { gap: spacing.small, padding: spacing.gutter },
});

export default ListBody;
