import ChipGroup from './ChipGroup';
import Field from './Field';

const ChipField = ({ label, hint, error, ...groupProps }) => (
  <Field label={label} hint={hint} error={error}>
    <ChipGroup label={label} {...groupProps} />
  </Field>
);

export default ChipField;
