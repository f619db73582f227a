import LoadingState from '../../components/common/LoadingState';
import Notice from '../../components/common/Notice';

/** The first load or the failure of a TanStack `query`. Draws nothing otherwise. */
const QueryStatus = ({ query, loadingMessage }) => {
  if (query.isLoading) {
    return <LoadingState message={loadingMessage} />;
  }
  return query.error ? (
    <Notice
      tone="warning"
      message={query.error.message}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  ) : null;
};

export default QueryStatus;
