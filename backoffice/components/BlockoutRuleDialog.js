import { useState } from 'react';
import CheckboxGroup from '../../components/common/CheckboxGroup';
import Dialog from '../../components/common/Dialog';
import { parseRule } from '../services/blockoutService';
import DialogButtons from './DialogButtons';
import TimeField from './TimeField';

/** Defines a blockout of only some of the tier's `parks`, or of part of the day. */
const BlockoutRuleDialog = ({ parks, onAdd, onClose }) => {
  const [parkIds, setParkIds] = useState(parks.map(({ id }) => id));
  const [untilText, setUntilText] = useState('');
  const [errors, setErrors] = useState({});

  const addRule = () => {
    const { ruleKey, fieldErrors } = parseRule(parks, parkIds, untilText);
    if (fieldErrors) {
      setErrors(fieldErrors);
    } else {
      onAdd(ruleKey);
    }
  };

  const footer = (
    <DialogButtons label="Paint" onConfirm={addRule} onCancel={onClose} />
  );
  return (
    <Dialog title="Partial blockout" footer={footer} onClose={onClose}>
      <CheckboxGroup
        label="Blocked parks"
        options={parks.map(({ id, name }) => ({ value: id, label: name }))}
        value={parkIds}
        error={errors.parkIds}
        onChange={setParkIds}
      />
      <TimeField
        label="Blocked until"
        hint="Leave blank for all day."
        value={untilText}
        error={errors.until}
        onChange={setUntilText}
      />
    </Dialog>
  );
};

export default BlockoutRuleDialog;
