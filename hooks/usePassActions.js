import { useNavigation } from '@react-navigation/native';
import { getHolderName, isHousehold } from '../services/passes/holderService';
import {
  findNextTerm,
  formatTerm,
  isOpenEnded,
  isRenewable,
} from '../services/passes/termService';
import { describeUpgradeStep } from '../services/passes/upgradePresenter';
import { listUpgradeSteps } from '../services/passes/upgradeService';
import { computePayback } from '../services/payback/paybackService';
import { useFileActions } from './useFileActions';
import { usePassLedger } from './usePassLedger';

/** The rows at the end of Pass Detail, as ListRow props: `history` for looking back and `term` for changing the pass. */
export const usePassActions = (passId, { onRename, onStopMonthly }) => {
  const navigation = useNavigation();
  const { importVisits } = useFileActions();
  const { context, ledger, pass, lockReason } = usePassLedger(passId);
  const { ledgers, today } = context;
  const isAnnual = pass.kind === 'annual';
  const isEditable = isAnnual && !lockReason;
  const canRenew = isEditable && isRenewable(ledgers, pass);
  const nextTerm = findNextTerm(ledgers, passId);

  const createRow = (title, icon, screenName, params) => ({
    title,
    icon,
    onPress: () => navigation.push(screenName, { passId, ...params }),
  });
  const createTermRow = (title, icon, term) =>
    term && {
      ...createRow(title, icon, 'PassDetail', { passId: term.id }),
      detail: formatTerm(term),
    };

  const upgradeRows = listUpgradeSteps(pass).map(step => ({
    ...describeUpgradeStep(step),
    icon: 'trending-up-outline',
    onPress: () =>
      navigation.push('UpgradePass', { passId, upgradeId: step.id }),
  }));

  return {
    history: [
      createRow('Recap', 'sparkles-outline', 'Recap'),
      pass.pricePaid > 0 &&
        computePayback(ledger, today).breakEvenDate &&
        createRow('Share paid-back card', 'trophy-outline', 'ShareCard', {
          kind: 'paidBack',
        }),
      isEditable &&
        createRow('Add past visits', 'calendar-outline', 'PastVisits'),
      !lockReason && {
        title: 'Import visits',
        icon: 'download-outline',
        onPress: importVisits.onPress,
      },
      createTermRow(
        'Previous term',
        'arrow-back-outline',
        ledgers[pass.renewedFromId]?.pass,
      ),
    ].filter(Boolean),
    term: [
      ...upgradeRows,
      isEditable &&
        createRow('Upgrade pass', 'arrow-up-circle-outline', 'UpgradePass'),
      isAnnual &&
        createRow(
          'Is it worth renewing?',
          'git-compare-outline',
          'RenewalAdvice',
        ),
      canRenew &&
        createRow('Renew', 'refresh-outline', 'PassForm', {
          renewal: 'annual',
        }),
      canRenew &&
        createRow('Continue monthly', 'repeat-outline', 'PassForm', {
          renewal: 'monthly',
        }),
      isEditable &&
        isOpenEnded(pass) && {
          title: 'Stop monthly',
          icon: 'stop-circle-outline',
          onPress: onStopMonthly,
        },
      createTermRow('Next term', 'arrow-forward-outline', nextTerm),
      isHousehold(context) && {
        title: `Rename ${getHolderName(context, pass.holderId)}`,
        icon: 'person-outline',
        onPress: onRename,
      },
    ].filter(Boolean),
  };
};
