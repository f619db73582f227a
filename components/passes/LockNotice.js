import Notice from '../common/Notice';

/** Says why a pass takes no new logs. Renders nothing where `reason` is null. */
const LockNotice = ({ reason, onUpgrade }) =>
  reason && (
    <Notice
      message={reason}
      action={{ label: 'See Pro', onPress: onUpgrade }}
    />
  );

export default LockNotice;
