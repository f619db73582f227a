import SelectField from '../common/SelectField';

const EVERYONE_OPTION = { value: '', label: 'Everyone' };

/** `value` is a holder's id, or '' for everyone. */
const HolderFilter = ({ options, value, onChange }) => (
  <SelectField
    label="Person"
    options={[EVERYONE_OPTION, ...options]}
    value={value}
    onChange={onChange}
  />
);

export default HolderFilter;
