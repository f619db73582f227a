import { useState } from 'react';
import ButtonRow from '../../components/common/ButtonRow';
import ChipGroup from '../../components/common/ChipGroup';
import Dialog from '../../components/common/Dialog';
import PillButton from '../../components/common/PillButton';
import { parseTime } from '../../functions/contract/timeParser';
import { formatTime } from '../../utils/dateFormats';
import { TIME_MESSAGE } from '../services/fieldKinds';
import {
  listEarlyCloseTimes,
  validateEarlyClose,
} from '../services/todayService';
import TimeField from './TimeField';

/** `onSelect(time)` returns a message where it refuses the time. */
const EarlyCloseDialog = ({ park, parkDay, onSelect, onClose }) => {
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const selectTime = time =>
    setError(
      time
        ? (validateEarlyClose(parkDay, time) ?? onSelect(time))
        : TIME_MESSAGE,
    );
  const submitText = () => selectTime(parseTime(text));
  const footer = (
    <ButtonRow>
      <PillButton label="Cancel" variant="secondary" onPress={onClose} />
      <PillButton label="Save time" onPress={submitText} />
    </ButtonRow>
  );
  return (
    <Dialog
      footer={footer}
      title={`When does ${park.name} close?`}
      onClose={onClose}
    >
      <ChipGroup
        label="Closing time"
        options={listEarlyCloseTimes(parkDay).map(time => ({
          value: time,
          label: formatTime(time),
        }))}
        value={parkDay.close}
        onChange={selectTime}
      />
      <TimeField
        label="Another time"
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
};

export default EarlyCloseDialog;
