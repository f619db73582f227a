import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const TotalPill = ({ cents }) => (
  <View
    accessible
    role="group"
    aria-label={`Total recovered: ${formatMoney(cents)}`}
    style={styles.pill}
  >
    <Icon name="trending-up" size={16} color={colors.ink} />
    <AppText variant="cardTitle" color={colors.ink} maxFontSizeMultiplier={1.2}>
      {formatMoney(cents)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.lightPill,
  },
});

export default TotalPill;
