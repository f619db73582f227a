import Disclosure from '../common/Disclosure';
import Notice from '../common/Notice';
import SelectField from '../common/SelectField';

/** `description` comes from describeColumns. `onChange` gets a column's index and its new role, or null. */
const ColumnMapper = ({
  description: { isIncomplete, summary, fields, options },
  onChange,
}) => (
  <>
    {isIncomplete && (
      <Notice
        tone="warning"
        message="Choose which columns hold the date and the park."
      />
    )}
    <Disclosure
      label="Change columns"
      detail={summary}
      isForcedOpen={isIncomplete}
    >
      {fields.map(({ index, ...field }) => (
        <SelectField
          key={index}
          {...field}
          options={options}
          onChange={role => onChange(index, role || null)}
        />
      ))}
    </Disclosure>
  </>
);

export default ColumnMapper;
