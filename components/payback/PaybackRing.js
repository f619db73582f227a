import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, statusColors } from '../../theme';
import { formatMoney } from '../../utils/money';
import AppText from '../common/AppText';

const SIZE = 132;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_FONT_SCALE = 1.6;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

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
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle {...CIRCLE} stroke={colors.track} />
        {percent > 0 && (
          <Circle
            {...CIRCLE}
            stroke={percent >= 100 ? statusColors.paidBack.onDark : colors.sage}
            strokeLinecap="round"
            strokeDasharray={[
              (CIRCUMFERENCE * Math.min(percent, 100)) / 100,
              CIRCUMFERENCE,
            ]}
            transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
          />
        )}
      </Svg>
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
