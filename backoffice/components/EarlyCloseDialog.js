import { useState } from 'react';
import ChipGroup from '../../components/common/ChipGroup';
import Dialog from '../../components/common/Dialog';
import { formatTime } from '../../utils/dateFormats';
import {
  buildEarlyCloseFields,
  buildPastQuestion,
  getLatestClose,
  hasClosePassed,
  listEarlyCloseTimes,
  validateEarlyClose,
} from '../services/earlyCloseService';
import { readTypedTime } from '../services/fieldKinds';
import DialogButtons from './DialogButtons';
import QuestionDialog from './QuestionDialog';
import TimeField from './TimeField';

/** `status` comes from listParkStatuses. `onSave(fields)` returns a message where it refuses them. */
const EarlyCloseDialog = ({
  status: { park, parkDay, exception },
  now,
  onSave,
  onClose,
}) => {
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const [pastDay, setPastDay] = useState(null);
  const { open } = parkDay;
  const latestClose = getLatestClose(parkDay, exception?.scheduledClose);

  const saveClose = close => {
    setPastDay(null);
    setError(onSave(buildEarlyCloseFields(open, close, exception)));
  };

  const selectClose = close => {
    const message = validateEarlyClose(open, latestClose, close);
    if (message) {
      setError(message);
    } else if (hasClosePassed({ ...parkDay, close }, now)) {
      setPastDay({ ...parkDay, close });
    } else {
      saveClose(close);
    }
  };

  const submitText = () => {
    const result = readTypedTime(text);
    if (result.error) {
      setError(result.error);
    } else {
      selectClose(result.time);
    }
  };

  return pastDay ? (
    <QuestionDialog
      question={buildPastQuestion(pastDay, parkDay.date)}
      onAnswer={() => saveClose(pastDay.close)}
      onCancel={() => setPastDay(null)}
    />
  ) : (
    <Dialog
      title={`When does ${park.name} close?`}
      footer={
        <DialogButtons
          label="Save time"
          onConfirm={submitText}
          onCancel={onClose}
        />
      }
      onClose={onClose}
    >
      <ChipGroup
        label="Closing time"
        options={listEarlyCloseTimes(open, latestClose).map(time => ({
          value: time,
          label: formatTime(time),
        }))}
        value={parkDay.close}
        onChange={selectClose}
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
