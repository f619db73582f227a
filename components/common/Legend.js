import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../theme';
import AppText from './AppText';

/** `items` are { label, symbol }. */
const Legend = ({ items }) => (
  <View aria-hidden style={styles.legend}>
    {items.map(({ label, symbol }) => (
      <View key={label} style={[layout.row, styles.item]}>
        {symbol}
        <AppText variant="caption">{label}</AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.gap,
    rowGap: spacing.tiny,
    paddingHorizontal: spacing.small,
  },
  item: { gap: 6 },
});

export default Legend;
