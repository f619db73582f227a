import AppText from '../../components/common/AppText';
import { describeLastChange } from '../services/recordLabels';

/** Draws nothing for a record that has never been saved. */
const LastChange = ({ record }) =>
  record?.changedAt ? (
    <AppText variant="caption">{describeLastChange(record)}</AppText>
  ) : null;

export default LastChange;
