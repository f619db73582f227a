import { useDeferredValue, useMemo, useState } from 'react';
import ButtonRow from '../../components/common/ButtonRow';
import EmptyState from '../../components/common/EmptyState';
import ListBody from '../../components/common/ListBody';
import PillButton from '../../components/common/PillButton';
import ScreenFrame from '../../components/common/ScreenFrame';
import QueryStatus from '../components/QueryStatus';
import RecordRow from '../components/RecordRow';
import RefreshNotice from '../components/RefreshNotice';
import SearchBar from '../components/SearchBar';
import { usePastHours } from '../hooks/usePastHours';
import { useWorkspace } from '../hooks/useWorkspace';
import { RECORD_LABELS } from '../services/recordLabels';
import {
  canAddRecord,
  listRows,
  searchParkDayRows,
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
  const [showsPast, setShowsPast] = useState(false);
  const searchText = useDeferredValue(query.trim());
  const isParkDays = type === 'hoursExceptions';
  const needsPastHours = isParkDays && (showsPast || searchText !== '');
  const pastHours = usePastHours(needsPastHours);
  const shownRows = useMemo(() => {
    if (!isParkDays) {
      return searchRows(rows, searchText);
    }
    return searchText === ''
      ? rows.filter(({ isPast }) => isPast === showsPast)
      : searchParkDayRows(rows, searchText);
  }, [rows, showsPast, isParkDays, searchText]);
  const canAdd = canAddRecord(workspace, type);

  const emptyState =
    searchText !== '' ? (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="Try fewer or different words."
      />
    ) : (
      <EmptyState
        icon={icon}
        title={
          isParkDays
            ? `No ${showsPast ? 'past' : 'upcoming'} park days`
            : `No ${title.toLowerCase()} yet`
        }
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
        data={shownRows}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => (
          <RecordRow
            row={item}
            onPress={() =>
              navigation.navigate('Record', { type, id: item.record.id })
            }
          />
        )}
        ListEmptyComponent={
          needsPastHours && !pastHours.data ? null : emptyState
        }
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
        {isParkDays && (
          <ButtonRow>
            <PillButton
              label="Import hours"
              icon="cloud-upload-outline"
              variant="secondary"
              onPress={() => navigation.navigate('HoursImport')}
            />
            <PillButton
              label={showsPast ? 'Upcoming days' : 'Past days'}
              variant="secondary"
              disabled={searchText !== ''}
              onPress={() => setShowsPast(!showsPast)}
            />
          </ButtonRow>
        )}
        {needsPastHours && (
          <QueryStatus query={pastHours} loadingMessage="Loading past days…" />
        )}
      </ListBody>
    </ScreenFrame>
  );
};

export default RecordListScreen;
