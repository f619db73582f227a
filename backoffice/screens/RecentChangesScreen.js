import { useInfiniteQuery } from '@tanstack/react-query';
import { Fragment, useEffect, useState } from 'react';
import AppText from '../../components/common/AppText';
import EmptyState from '../../components/common/EmptyState';
import PillButton from '../../components/common/PillButton';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScrollBody from '../../components/common/ScrollBody';
import SectionTitle from '../../components/common/SectionTitle';
import { CHANGE_RETENTION_DAYS } from '../../functions/contract/editingRules';
import { groupBy } from '../../utils/collections';
import { formatWeekdayDate } from '../../utils/dateFormats';
import ChangeCard from '../components/ChangeCard';
import QueryStatus from '../components/QueryStatus';
import UndoDialog from '../components/UndoDialog';
import { useWorkspace } from '../hooks/useWorkspace';
import { describeChange } from '../services/recentChangePresenter';

const RETENTION_MESSAGE = `Changes to your resorts are kept for ${CHANGE_RETENTION_DAYS} days, and can be undone until then.`;

const RecentChangesScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const { index, today, queries, refresh, showToast } = workspace;
  const query = useInfiniteQuery(queries.recentChanges);
  const [changeToUndo, setChangeToUndo] = useState(null);
  const changes = (query.data?.pages ?? [])
    .flatMap(page => page.changes)
    .map(change => describeChange(workspace, change));
  const newestId = changes[0]?.id;

  // A new change may name records that the workspace does not have yet.
  useEffect(() => {
    if (newestId) {
      refresh();
    }
  }, [newestId, refresh]);

  const undoChange = async skipChanged => {
    await workspace.undoChange({ changeId: changeToUndo.id, skipChanged });
    setChangeToUndo(null);
    showToast({ message: 'Change undone' });
  };

  return (
    <ScreenFrame title="Recent changes" onBack={navigation.goBack}>
      <ScrollBody>
        <QueryStatus query={query} loadingMessage="Loading changes…" />
        {changes.length > 0 && <AppText>{RETENTION_MESSAGE}</AppText>}
        {query.isSuccess && changes.length === 0 && (
          <EmptyState
            icon="arrow-undo-outline"
            title="No recent changes"
            message={RETENTION_MESSAGE}
          />
        )}
        {[...groupBy(changes, ({ date }) => date)].map(([date, dayChanges]) => (
          <Fragment key={date}>
            <SectionTitle
              title={date === today ? 'Today' : formatWeekdayDate(date)}
            />
            {dayChanges.map(change => (
              <ChangeCard
                key={change.id}
                change={change}
                onUndo={() => setChangeToUndo(change)}
              />
            ))}
          </Fragment>
        ))}
        {query.hasNextPage && (
          <PillButton
            label="Show older changes"
            variant="secondary"
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </ScrollBody>
      {changeToUndo && (
        <UndoDialog
          change={changeToUndo}
          index={index}
          onUndo={undoChange}
          onClose={() => setChangeToUndo(null)}
        />
      )}
    </ScreenFrame>
  );
};

export default RecentChangesScreen;
