import { View } from 'react-native';
import { colors, layout } from '../../theme';
import { formatMoney } from '../../utils/money';
import { formatCount, formatList } from '../../utils/text';
import AmountRow from '../common/AmountRow';
import AppText from '../common/AppText';
import BadgeList from '../common/BadgeList';
import Card from '../common/Card';

const describeTickets = ({ tierId, blockedDayCount, uncoveredDayCount }) => {
  if (!tierId) {
    return `Tickets for ${formatCount(uncoveredDayCount, 'day')}`;
  }
  const causes = [
    blockedDayCount > 0 && formatCount(blockedDayCount, 'blocked day'),
    uncoveredDayCount > 0 &&
      `${formatCount(uncoveredDayCount, 'day')} not covered`,
  ].filter(Boolean);
  return causes.length > 0
    ? `Tickets for ${formatList(causes)}`
    : 'Extra tickets';
};

const RenewalOptionCard = ({ option, isWinner, isCurrent }) => (
  <Card color={isWinner ? colors.greenPanel : colors.card}>
    <View accessible style={layout.row}>
      <AppText variant="cardTitle" style={layout.fill}>
        {option.name}
      </AppText>
      <AppText variant="heading" maxFontSizeMultiplier={1.3}>
        {formatMoney(option.totalCents)}
      </AppText>
    </View>
    <BadgeList
      badges={[
        isWinner && { label: 'Cheapest', tone: 'paidBack', isFilled: true },
        isCurrent && { label: 'Your tier', tone: 'success' },
        option.unknownDayCount > 0 && {
          label: `Blockouts unknown for ${formatCount(option.unknownDayCount, 'day')}`,
          tone: 'warning',
        },
      ].filter(Boolean)}
    />
    <View style={layout.tightStack}>
      {option.tierId && <AmountRow label="Pass" cents={option.priceCents} />}
      <AmountRow label={describeTickets(option)} cents={option.ticketCents} />
      <AmountRow label="Parking" cents={option.parkingCents} />
    </View>
  </Card>
);

export default RenewalOptionCard;
