import { useMemo, useState } from 'react';
import EmptyState from '../../components/common/EmptyState';
import ListBody from '../../components/common/ListBody';
import PillButton from '../../components/common/PillButton';
import ScreenFrame from '../../components/common/ScreenFrame';
import RecordRow from '../components/RecordRow';
import RefreshNotice from '../components/RefreshNotice';
import SearchBar from '../components/SearchBar';
import { useWorkspace } from '../hooks/useWorkspace';
import { RECORD_LABELS } from '../services/recordLabels';
import {
  canAddRecord,
  listRows,
  searchRows,
} from '../services/recordListService';

const RecordListScreen = ({ navigation, route }) => {
  const { type } = route.params;
  const { title, noun, icon } = RECORD_LABELS[type];
  const workspace = useWorkspace();
  const { index, today } = workspace;
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () => listRows({ index, today }, type),
    [index, today, type],
  );
  const canAdd = canAddRecord(workspace, type);

  const emptyState =
    rows.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="Try fewer or different words."
      />
    ) : (
      <EmptyState
        icon={icon}
        title={`No ${title.toLowerCase()} yet`}
        message={
          canAdd
            ? `Use the + button to add the first ${noun}.`
            : 'Add a tier, then paint its blockouts here.'
        }
      />
    );

  return (
    <ScreenFrame title={title} onBack={navigation.goBack}>
      <ListBody
        data={searchRows(rows, query)}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => (
          <RecordRow
            row={item}
            onPress={() =>
              navigation.navigate('Record', { type, id: item.record.id })
            }
          />
        )}
        ListEmptyComponent={emptyState}
      >
        <RefreshNotice workspace={workspace} />
        <SearchBar
          label={`Search ${title.toLowerCase()}`}
          addLabel={`Add ${noun}`}
          value={query}
          onChange={setQuery}
          onAdd={
            canAdd ? () => navigation.navigate('Record', { type }) : undefined
          }
        />
        {type === 'hoursExceptions' && (
          <PillButton
            label="Import hours"
            icon="cloud-upload-outline"
            variant="secondary"
            onPress={() => navigation.navigate('HoursImport')}
          />
        )}
      </ListBody>
    </ScreenFrame>
  );
};

export default RecordListScreen;
