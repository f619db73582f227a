import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { formatMoney } from '../../utils/money';
import AppText from '../common/AppText';
import Card from '../common/Card';

/** The total of all passes on Home. `children` are the actions that they share. */
const HouseholdCard = ({ recoveredCents, priceCents, passCount, children }) => (
  <Card color={colors.greenPanel} style={styles.card}>
    <View accessible>
      <AppText variant="hero">{formatMoney(recoveredCents)}</AppText>
      <AppText>{`recovered of ${formatMoney(priceCents)} paid for ${passCount} passes`}</AppText>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
});

export default HouseholdCard;
