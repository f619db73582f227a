import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../../theme';
import AppText from './AppText';

const SectionTitle = ({ title, detail, color = colors.sage }) => (
  <View style={[layout.wrap, styles.row]}>
    <AppText
      variant="heading"
      color={color}
      role="heading"
      aria-level={2}
      style={styles.title}
    >
      {title}
    </AppText>
    {detail ? <AppText color={colors.textMuted}>{detail}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    alignItems: 'baseline',
    paddingTop: spacing.small,
  },
  title: { flexShrink: 1 },
});

export default SectionTitle;
