import { View } from 'react-native';
import { colors, layout } from '../../theme';
import { formatMoney } from '../../utils/money';
import AmountRow from '../common/AmountRow';
import AppText from '../common/AppText';
import BadgeList from '../common/BadgeList';
import Card from '../common/Card';

/** `option` comes from describeRenewalOption. */
const RenewalOptionCard = ({
  option: { name, totalCents, isWinner, badges, amounts },
}) => (
  <Card color={isWinner ? colors.greenPanel : colors.card}>
    <View accessible style={layout.row}>
      <AppText variant="cardTitle" style={layout.fill}>
        {name}
      </AppText>
      <AppText variant="heading" maxFontSizeMultiplier={1.3}>
        {formatMoney(totalCents)}
      </AppText>
    </View>
    <BadgeList badges={badges} />
    <View style={layout.tightStack}>
      {amounts.map(amount => (
        <AmountRow key={amount.label} {...amount} />
      ))}
    </View>
  </Card>
);

export default RenewalOptionCard;
