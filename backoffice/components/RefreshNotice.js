import Notice from '../../components/common/Notice';

/** Draws nothing while the last refresh succeeded. */
const RefreshNotice = ({ workspace: { refreshError, refresh } }) =>
  refreshError ? (
    <Notice
      tone="warning"
      message={`This may be out of date. ${refreshError}`}
      action={{ label: 'Try again', onPress: refresh }}
    />
  ) : null;

export default RefreshNotice;
