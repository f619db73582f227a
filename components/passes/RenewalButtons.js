import ButtonRow from '../common/ButtonRow';
import PillButton from '../common/PillButton';

/** `onRenew` receives 'annual' or 'monthly'. */
const RenewalButtons = ({ onRenew }) => (
  <ButtonRow>
    <PillButton
      label="Renew"
      variant="secondary"
      onPress={() => onRenew('annual')}
    />
    <PillButton
      label="Continue monthly"
      variant="secondary"
      onPress={() => onRenew('monthly')}
    />
  </ButtonRow>
);

export default RenewalButtons;
