import { View } from 'react-native';
import { layout } from '../../theme';
import { formatMoney } from '../../utils/money';
import AppText from './AppText';

const AmountRow = ({ label, cents }) => (
  <View accessible style={layout.row}>
    <AppText style={layout.fill}>{label}</AppText>
    <AppText variant="label">{formatMoney(cents)}</AppText>
  </View>
);

export default AmountRow;
