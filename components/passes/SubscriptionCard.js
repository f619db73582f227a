import { View } from 'react-native';
import { colors, layout } from '../../theme';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

const SubscriptionCard = ({
  name,
  price,
  features,
  isCurrent,
  isHighlighted,
}) => (
  <Card color={isHighlighted ? colors.greenPanel : colors.card}>
    <View style={layout.row}>
      <AppText
        variant="heading"
        role="heading"
        aria-level={2}
        style={layout.fill}
      >
        {name}
      </AppText>
      {isCurrent && <Badge label="Your plan" tone="success" />}
    </View>
    {price && <AppText variant="cardTitle">{price}</AppText>}
    {features.map(feature => (
      <ListRow key={feature.title} {...feature} />
    ))}
  </Card>
);

export default SubscriptionCard;
