import { useState } from 'react';
import { useStore } from 'react-redux';
import { isWritable } from '../services/passes/subscriptionService';
import { isRedemption } from '../services/records/activityService';
import { findOwningNight } from '../services/records/ledgerService';
import { listGroupActivities } from '../services/visits/groupService';
import { formatActivityHolders } from '../services/visits/historyPresenter';
import { listPlacements } from '../services/visits/undoService';
import { formatPartySuffix } from '../services/visits/visitPresenter';
import { FINISHED_NIGHT_MESSAGE } from '../services/visits/visitService';
import { selectViewContext } from '../store/contexts';
import { deleteActivities, undoDeletes } from '../store/ledgerThunks';
import { useToast } from '../utils/useToast';
import { useAction } from './useAction';

const describeNightDeletion = names => ({
  title: 'Delete this night?',
  message: `Its visit, house stamps and ratings go with it${names && `, for ${names}`}. This can’t be undone.`,
  doneMessage: 'Night deleted',
});

const LOCKED_PASS_PROMPT = {
  title: 'Delete this entry?',
  message:
    'It is on a pass that takes no new logs without Pro, so you can’t add it back.',
  doneMessage: 'Entry deleted',
};

/** Deletes an activity with its group and offers Undo or, where Undo is impossible, asks first through `prompt`. */
export const useActivityDeletion = () => {
  const store = useStore();
  const runAction = useAction();
  const showToast = useToast();
  const [request, setRequest] = useState(null);

  // A delete made while the last one's toast is showing joins it, so that one Undo brings all back.
  const offerUndo = placements =>
    showToast(currentToast => {
      const deletions = [...(currentToast?.deletions ?? []), placements];
      const singleMessage = isRedemption(placements[0].activity)
        ? 'Perk use deleted'
        : `Visit deleted${formatPartySuffix(placements.map(({ activity }) => activity))}`;
      return {
        deletions,
        message:
          deletions.length > 1
            ? `${deletions.length} entries deleted`
            : singleMessage,
        action: {
          label: 'Undo',
          onPress: () => runAction(undoDeletes(deletions.flat())),
        },
      };
    });

  const requestDelete = activity => {
    const context = selectViewContext(store.getState());
    const { ledgers } = context;
    const activities = listGroupActivities(ledgers, activity);
    const nights = activities
      .map(({ id, passId }) => findOwningNight(ledgers[passId], id))
      .filter(Boolean);
    if (context.isPro && nights.some(night => night.state === 'finished')) {
      showToast({ message: FINISHED_NIGHT_MESSAGE, isError: true });
    } else if (nights.length > 0) {
      const names = formatActivityHolders(context, nights);
      setRequest({ activities, ...describeNightDeletion(names) });
    } else if (!activities.every(({ passId }) => isWritable(context, passId))) {
      setRequest({ activities, ...LOCKED_PASS_PROMPT });
    } else if (activities.length > 0) {
      runAction(deleteActivities(activities), () =>
        offerUndo(listPlacements(ledgers, activities)),
      );
    }
  };

  return {
    requestDelete,
    prompt: request && {
      title: request.title,
      message: request.message,
      confirmLabel: 'Delete',
      onCancel: () => setRequest(null),
      onConfirm: () => {
        setRequest(null);
        runAction(deleteActivities(request.activities), () =>
          showToast({ message: request.doneMessage }),
        );
      },
    },
  };
};
