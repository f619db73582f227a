import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { describePlannedVisit } from '../services/visits/plannedVisitPresenter';
import {
  buildPlannedVisits,
  listOpenPlannedVisits,
} from '../services/visits/plannedVisitService';
import { formatPartySuffix } from '../services/visits/visitPresenter';
import { createRecordId, selectViewContext } from '../store/contexts';
import {
  dropPlannedVisit,
  logPlannedVisit,
  savePlannedVisit,
  undoPlannedVisitLog,
} from '../store/ledgerThunks';
import { useAction } from './useAction';
import { useAdapters } from './useAdapters';
import { useUndoToast } from './useUndoToast';

/** PlannedVisitCard's props for each planned day, earliest first. */
export const usePlannedVisitCards = () => {
  const navigation = useNavigation();
  const runAction = useAction();
  const showUndoToast = useUndoToast();
  const { haptics } = useAdapters();
  const context = useSelector(selectViewContext);

  const logDay = plannedVisit => {
    const visits = buildPlannedVisits(context, plannedVisit, createRecordId);
    runAction(logPlannedVisit({ id: plannedVisit.id, visits }), isWritten => {
      // A second tap finds the day already logged.
      if (isWritten) {
        haptics.playImpact();
        showUndoToast(
          `Visit saved${formatPartySuffix(visits)}`,
          undoPlannedVisitLog({ plannedVisit, visits }),
        );
      }
    });
  };

  return listOpenPlannedVisits(context).map(plannedVisit => ({
    description: describePlannedVisit(context, plannedVisit),
    onOpen: () =>
      navigation.navigate('PlanVisit', { plannedVisitId: plannedVisit.id }),
    onLog: () => logDay(plannedVisit),
    onDrop: () =>
      runAction(dropPlannedVisit(plannedVisit.id), () =>
        showUndoToast('Plan dropped', savePlannedVisit(plannedVisit)),
      ),
  }));
};
