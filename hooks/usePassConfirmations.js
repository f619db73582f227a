import { formatPassTitle } from '../services/passes/passPresenter';
import { getMonthlyStopDate } from '../services/passes/passService';
import { formatTerm } from '../services/passes/termService';
import { deletePass, savePass } from '../store/ledgerThunks';
import { formatDate } from '../utils/dateFormats';
import { useToast } from '../utils/useToast';
import { useAction } from './useAction';
import { usePassLedger } from './usePassLedger';

/** ConfirmDialog's props for each of Pass Detail's questions, by name. */
export const usePassConfirmations = (passId, closeDialog) => {
  const runAction = useAction();
  const showToast = useToast();
  const { context, pass } = usePassLedger(passId);
  const stopDate = getMonthlyStopDate(pass, context.today);

  const createHandlers = (thunk, message) => ({
    onCancel: closeDialog,
    onConfirm: () => {
      closeDialog();
      runAction(thunk, () => showToast({ message }));
    },
  });

  return {
    delete: {
      title: `Delete ${formatPassTitle(context, pass)}?`,
      message: `Everything logged for ${formatTerm(pass)} goes with it. This can’t be undone.`,
      confirmLabel: 'Delete',
      ...createHandlers(deletePass(passId), 'Pass deleted'),
    },
    stop: {
      title: 'Stop counting payments?',
      message: `This term then ends on ${formatDate(stopDate)}. You can change that day in Edit pass. To stop paying, cancel with the resort.`,
      confirmLabel: 'Stop',
      ...createHandlers(
        savePass({ id: passId, expiryDate: stopDate }),
        'Monthly term stopped',
      ),
    },
  };
};
