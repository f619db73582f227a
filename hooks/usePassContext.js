import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getLockReason } from '../services/passes/subscriptionService';
import { selectContext } from '../store/selectors';

/** The services' context with one pass's `ledger`. The route guard ensures that it exists. */
export const usePassContext = passId => {
  const context = useSelector(selectContext);
  return useMemo(() => {
    const ledger = context.ledgers[passId];
    return {
      ...context,
      ledger,
      pass: ledger.pass,
      lockReason: getLockReason(context, ledger.pass),
    };
  }, [context, passId]);
};
