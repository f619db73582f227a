import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatMoney } from '../../utils/money';
import AppText from '../common/AppText';
import RingTrack from './RingTrack';

const SIZE = 132;
const MAX_FONT_SCALE = 1.6;

const getAmountVariant = amount => {
  if (amount.length <= 5) {
    return 'hero';
  }
  if (amount.length <= 7) {
    return 'title';
  }
  return amount.length <= 8 ? 'heading' : 'cardTitle';
};

const PaybackRing = ({ recoveredCents, priceCents, percent }) => {
  const { fontScale } = useWindowDimensions();
  const size = SIZE * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const amount = formatMoney(recoveredCents);
  const price = formatMoney(priceCents);
  return (
    <View
      accessible
      role="img"
      aria-label={`${amount} recovered of ${price}, ${percent} percent`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <RingTrack size={size} percent={percent} />
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Recovered
      </AppText>
      <AppText
        variant={getAmountVariant(amount)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {amount}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        of {price}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});

export default PaybackRing;
