import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';

const PageDots = ({ pageIndex, pageCount }) => (
  <View
    accessible
    role="img"
    aria-label={`Step ${pageIndex + 1} of ${pageCount}`}
    style={styles.row}
  >
    {Array.from({ length: pageCount }, (_, index) => (
      <View
        key={index}
        style={[styles.dot, index === pageIndex && styles.active]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.inputBorder,
  },
  active: { width: 28, backgroundColor: colors.sage },
});

export default PageDots;
