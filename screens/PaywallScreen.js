import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import LinkButton from '../components/common/LinkButton';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import SubscriptionCard from '../components/passes/SubscriptionCard';
import { useAdapters } from '../hooks/useAdapters';
import { usePrivacyPolicy } from '../hooks/usePrivacyPolicy';
import { attemptThunk } from '../store/attemptThunks';
import { selectIsPro } from '../store/selectors';
import { purchasePro, restorePurchase } from '../store/subscriptionThunks';
import { colors } from '../theme';
import { useToast } from '../utils/useToast';

const PRO_FEATURES = [
  {
    icon: 'infinite',
    title: 'Unlimited passes',
    detail: 'Every resort, side by side',
  },
  {
    icon: 'people',
    title: 'The whole family',
    detail: 'Log everyone’s day with one Save',
  },
  {
    icon: 'skull',
    iconColor: colors.halloween,
    title: 'Halloween event passes',
    detail: 'Stamp houses, rate the scares and share the night',
  },
];

const FREE_FEATURES = [
  {
    icon: 'ticket-outline',
    title: 'One annual pass',
    detail: 'With its renewals, year after year',
  },
  {
    icon: 'checkmark-circle-outline',
    title: 'Every feature for that pass',
    detail: 'Payback, perks, crowds, calendar, reminders and backups',
  },
];

const PaywallScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { billing } = useAdapters();
  const isPro = useSelector(selectIsPro);
  const offer = useSelector(state => state.transient.proOffer);
  const openPrivacyPolicy = usePrivacyPolicy();
  const [isBusy, setIsBusy] = useState(false);
  const [failureMessage, setFailureMessage] = useState(null);

  const runBillingThunk = async (thunk, successMessage) => {
    setIsBusy(true);
    setFailureMessage(null);
    const { failure } = await dispatch(attemptThunk(thunk));
    if (failure) {
      setFailureMessage(failure.message);
      setIsBusy(false);
      return;
    }
    showToast({ message: successMessage });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const footer = billing ? (
    <>
      {failureMessage && <Notice tone="error" message={failureMessage} />}
      <PillButton
        label="Upgrade to Pro"
        isBusy={isBusy}
        onPress={() => runBillingThunk(purchasePro(), 'Welcome to Pro')}
      />
      <LinkButton
        label="Restore purchase"
        isCentered
        onPress={() =>
          !isBusy && runBillingThunk(restorePurchase(), 'Pro restored')
        }
      />
    </>
  ) : (
    <Notice message="Purchases are not available in this version of Gateworth." />
  );

  return (
    <ScreenFrame
      title="Gateworth Pro"
      onBack={navigation.goBack}
      footer={footer}
    >
      <ScrollBody>
        <AppText variant="title" color={colors.sage}>
          More passes. More nights in the fog.
        </AppText>
        <SubscriptionCard
          name="Pro"
          price={offer && `${offer.price} a ${offer.period}`}
          features={PRO_FEATURES}
          isCurrent={isPro}
          isHighlighted
        />
        <SubscriptionCard
          name="Free"
          features={FREE_FEATURES}
          isCurrent={!isPro}
        />
        <AppText variant="caption">
          If Pro ends, every pass stays here to read and export, and one annual
          pass keeps taking new logs.
        </AppText>
        {openPrivacyPolicy && (
          <LinkButton label="Privacy policy" onPress={openPrivacyPolicy} />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
};

export default PaywallScreen;
