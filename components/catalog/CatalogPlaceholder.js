import EmptyState from '../common/EmptyState';
import LoadingState from '../common/LoadingState';
import PillButton from '../common/PillButton';

/** Shown until the first catalog has arrived. */
const CatalogPlaceholder = ({ status: { isLoading, refresh } }) =>
  isLoading ? (
    <LoadingState message="Loading parks and passes…" />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title="Can’t load parks and passes"
      message="Gateworth needs a connection once to get the list. After that it works offline."
    >
      <PillButton label="Retry" onPress={refresh} />
    </EmptyState>
  );

export default CatalogPlaceholder;
