import { useState } from 'react';
import ButtonRow from '../../components/common/ButtonRow';
import CheckboxGroup from '../../components/common/CheckboxGroup';
import Dialog from '../../components/common/Dialog';
import PillButton from '../../components/common/PillButton';
import { parseRule } from '../services/blockoutService';
import TimeField from './TimeField';

/** Defines a blockout of only some of the tier's `parks`, or of part of the day. */
const BlockoutRuleDialog = ({ parks, onAdd, onClose }) => {
  const tierParkIds = parks.map(({ id }) => id);
  const [parkIds, setParkIds] = useState(tierParkIds);
  const [untilText, setUntilText] = useState('');
  const [errors, setErrors] = useState({});

  const addRule = () => {
    const { ruleKey, fieldErrors } = parseRule(tierParkIds, parkIds, untilText);
    if (fieldErrors) {
      setErrors(fieldErrors);
    } else {
      onAdd(ruleKey);
    }
  };

  const footer = (
    <ButtonRow>
      <PillButton label="Cancel" variant="secondary" onPress={onClose} />
      <PillButton label="Paint" onPress={addRule} />
    </ButtonRow>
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
