import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { getLockReason } from '../services/passes/subscriptionService';
import { isRedemption } from '../services/visits/historyService';
import {
  findOwningNight,
  FINISHED_NIGHT_MESSAGE,
} from '../services/visits/visitService';
import { deleteEntry, undoDeleteEntry } from '../store/ledgerThunks';
import { selectContext } from '../store/selectors';
import { useToast } from '../utils/useToast';
import { useAction } from './useAction';

const NIGHT_PROMPT = {
  title: 'Delete this night?',
  message:
    'Its visit, house stamps and ratings go with it. This can’t be undone.',
  doneMessage: 'Night deleted',
};

const LOCKED_PASS_PROMPT = {
  title: 'Delete this entry?',
  message: 'This pass takes no new logs without Pro, so you can’t add it back.',
  doneMessage: 'Entry deleted',
};

/** Deletes at once and offers Undo or, where Undo is impossible, asks first through `prompt`. */
export const useEntryDeletion = () => {
  const store = useStore();
  const runAction = useAction();
  const showToast = useToast();
  const [request, setRequest] = useState(null);

  const requestDelete = useCallback(
    entry => {
      const context = selectContext(store.getState());
      const ledger = context.ledgers[entry.passId];
      const night = findOwningNight(ledger, entry.id);
      if (night?.state === 'finished') {
        showToast({ message: FINISHED_NIGHT_MESSAGE, isError: true });
      } else if (night || getLockReason(context, ledger.pass)) {
        setRequest({ entry, ...(night ? NIGHT_PROMPT : LOCKED_PASS_PROMPT) });
      } else {
        runAction(deleteEntry(entry), () =>
          showToast({
            message: isRedemption(entry) ? 'Perk use deleted' : 'Visit deleted',
            action: {
              label: 'Undo',
              onPress: () => runAction(undoDeleteEntry(entry)),
            },
          }),
        );
      }
    },
    [runAction, showToast, store],
  );

  return {
    requestDelete,
    prompt: request && {
      title: request.title,
      message: request.message,
      confirmLabel: 'Delete',
      onCancel: () => setRequest(null),
      onConfirm: () => {
        setRequest(null);
        runAction(deleteEntry(request.entry), () =>
          showToast({ message: request.doneMessage }),
        );
      },
    },
  };
};
