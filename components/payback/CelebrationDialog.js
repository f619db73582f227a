import { formatMoney } from '../../utils/money';
import { formatCount, formatList } from '../../utils/text';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Dialog from '../common/Dialog';
import PillButton from '../common/PillButton';
import TrophyBurst from './TrophyBurst';

const describeSinglePass = ({ name, pass, payback }) =>
  `“${name}” has recovered ${formatMoney(payback.recoveredCents)} of its ${formatMoney(pass.pricePaid)} in ${formatCount(payback.visitCount, 'visit')}.`;

const CelebrationDialog = ({
  summaries,
  isMotionReduced,
  onShare,
  onClose,
}) => {
  const isSinglePass = summaries.length === 1;
  return (
    <Dialog
      title={
        isSinglePass
          ? 'Your pass paid for itself!'
          : 'Your passes paid for themselves!'
      }
      artwork={<TrophyBurst isStill={isMotionReduced} />}
      onClose={onClose}
    >
      <AppText isCentered>
        {isSinglePass
          ? describeSinglePass(summaries[0])
          : `${formatList(summaries.map(({ name }) => name))} have each recovered their price.`}{' '}
        Every visit from here is a bonus.
      </AppText>
      <ButtonRow>
        <PillButton label="Share card" variant="secondary" onPress={onShare} />
        <PillButton label="Keep going" onPress={onClose} />
      </ButtonRow>
    </Dialog>
  );
};

export default CelebrationDialog;
