import { View } from 'react-native';
import { layout, statusColors } from '../../theme';
import { formatMoney } from '../../utils/money';
import AppText from '../common/AppText';

const DayTotal = ({ label, cents }) => (
  <View
    accessible
    role="group"
    aria-label={`Day’s total: ${formatMoney(cents)}`}
    style={layout.row}
  >
    <AppText numberOfLines={1} style={layout.fill}>
      {label}
    </AppText>
    <AppText
      variant="heading"
      color={statusColors.success.onDark}
      maxFontSizeMultiplier={1.3}
    >
      {formatMoney(cents)}
    </AppText>
  </View>
);

export default DayTotal;
