import { useSelector } from 'react-redux';
import { getLockReason } from '../services/passes/subscriptionService';
import { selectViewContext } from '../store/contexts';

/** One pass's ledger, with the ViewContext. The route guard ensures that it exists. */
export const usePassLedger = passId => {
  const context = useSelector(selectViewContext);
  const ledger = context.ledgers[passId];
  return {
    context,
    ledger,
    pass: ledger.pass,
    lockReason: getLockReason(context, ledger.pass),
  };
};
