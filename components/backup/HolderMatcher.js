import Disclosure from '../common/Disclosure';
import SelectField from '../common/SelectField';

/** `rows` are { fileId, name, phoneId }, where a `phoneId` of '' is someone new. */
const HolderMatcher = ({ rows, options, isInitiallyOpen, onChange }) => (
  <Disclosure
    label="Who is who"
    detail="Check this if the backup is from someone else’s phone"
    isInitiallyOpen={isInitiallyOpen}
  >
    {rows.map(({ fileId, name, phoneId }) => (
      <SelectField
        key={fileId}
        label={`“${name}” in the backup is`}
        options={[...options, { value: '', label: 'Someone new' }]}
        value={phoneId}
        onChange={holderId => onChange(fileId, holderId)}
      />
    ))}
  </Disclosure>
);

export default HolderMatcher;
