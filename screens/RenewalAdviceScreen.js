import { useMemo } from 'react';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SectionTitle from '../components/common/SectionTitle';
import RenewalOptionCard from '../components/payback/RenewalOptionCard';
import { usePassLedger } from '../hooks/usePassLedger';
import { isRenewable } from '../services/passes/termService';
import {
  describeRenewalOption,
  describeVerdict,
} from '../services/payback/renewalPresenter';
import { compareRenewalOptions } from '../services/payback/renewalService';
import { colors } from '../theme';
import { formatCount } from '../utils/text';

const RenewalAdviceScreen = ({ navigation, route }) => {
  const { passId } = route.params;
  const { context, ledger, pass, lockReason } = usePassLedger(passId);
  const comparison = useMemo(
    () => compareRenewalOptions(context, ledger),
    [context, ledger],
  );
  const { options, winner, dayCount } = comparison;
  const verdict = describeVerdict(context, ledger, comparison);
  const canRenew = !lockReason && isRenewable(context.ledgers, pass);

  return (
    <ScreenFrame
      title="Is it worth renewing?"
      onBack={navigation.goBack}
      footer={
        canRenew && (
          <PillButton
            label="Renew"
            onPress={() =>
              navigation.replace('PassForm', {
                passId,
                renewal: 'annual',
                tierId: winner?.tierId ?? pass.tierId,
              })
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
            {verdict.title}
          </AppText>
          <AppText color={colors.textOnLight}>{verdict.reason}</AppText>
        </Card>
        {verdict.caveat && <Notice message={verdict.caveat} />}

        <SectionTitle
          title="What it would have cost"
          detail={formatCount(dayCount, 'park day')}
        />
        {options.map(option => (
          <RenewalOptionCard
            key={option.tierId}
            option={describeRenewalOption(context, pass, option, winner)}
          />
        ))}

        <SectionTitle title="What this assumes" />
        <AppText>
          You go on the same days again. Passes cost today’s{' '}
          {pass.isResident ? 'Florida resident' : 'list'} price. On a blocked
          day, even one blocked only until the afternoon, you buy a ticket at
          the usual gate price. You pay each park’s parking fee on the days you
          logged it, unless a companion’s pass covered it. Prices and blockouts
          are illustrative.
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
