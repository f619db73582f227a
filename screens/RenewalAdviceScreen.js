import { useMemo } from 'react';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import RenewalOptionCard from '../components/payback/RenewalOptionCard';
import { usePassContext } from '../hooks/usePassContext';
import {
  getRenewalOfferDate,
  isRenewable,
} from '../services/passes/termService';
import { compareRenewalOptions } from '../services/payback/renewalService';
import { colors } from '../theme';
import { formatDate } from '../utils/dateFormats';
import { formatMoney } from '../utils/money';
import { formatCount } from '../utils/text';

const RenewalAdviceScreen = ({ navigation, route }) => {
  const { passId } = route.params;
  const { catalog, ledgers, ledger, pass, lockReason, today } =
    usePassContext(passId);
  const { options, verdict, dayCount, parkingRateCents } = useMemo(
    () => compareRenewalOptions(catalog, ledger),
    [catalog, ledger],
  );
  const isMidTerm = today < getRenewalOfferDate(pass);
  const canRenew = !lockReason && isRenewable(ledgers, pass);

  return (
    <ScreenFrame
      title="Is it worth renewing?"
      onBack={navigation.goBack}
      footer={
        canRenew && (
          <PillButton
            label="Renew"
            onPress={() =>
              navigation.popTo('PassForm', { passId, isRenewal: true })
            }
          />
        )
      }
    >
      <ScrollBody>
        <Card color={colors.lightCard}>
          <AppText
            variant="title"
            color={colors.ink}
            role="heading"
            aria-level={2}
          >
            {verdict.winner
              ? `${isMidTerm ? 'Best so far' : 'Best for you'}: ${verdict.winner.name}`
              : 'No verdict yet'}
          </AppText>
          <AppText color={colors.textOnLight}>
            {verdict.reason}
            {verdict.winner &&
              isMidTerm &&
              ` This term runs through ${formatDate(pass.expiryDate)}, so more visits may change that.`}
          </AppText>
        </Card>

        <SectionTitle
          title="What it would have cost"
          detail={formatCount(dayCount, 'park day')}
        />
        {options.map(option => (
          <RenewalOptionCard
            key={option.tierId}
            option={option}
            isWinner={option === verdict.winner}
            isCurrent={option.tierId === pass.tierId}
          />
        ))}

        <SectionTitle title="What this assumes" />
        <AppText>
          You go on the same days again. Passes cost today’s{' '}
          {pass.isResident ? 'Florida resident' : 'list'} price. On a blocked
          day, even one blocked only until the afternoon, you buy a ticket at
          the usual gate price. Parking costs {formatMoney(parkingRateCents)} on
          the days you logged it. Prices and blockouts are illustrative.
        </AppText>
        <SectionTitle title="What it leaves out" />
        <AppText>
          Tax, renewal discounts, multi-day tickets, dining and merchandise
          discounts, guest tickets and other perks, and next year’s blockouts.
        </AppText>
      </ScrollBody>
    </ScreenFrame>
  );
};

export default RenewalAdviceScreen;
