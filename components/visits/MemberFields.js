import ParkField from '../catalog/ParkField';
import EntrySavingField from './EntrySavingField';

/** One person's own amount and parks within a shared day. */
const MemberFields = ({ name, entrySaving, parks }) => (
  <>
    <EntrySavingField label={`Entry saving for ${name}`} {...entrySaving} />
    {parks.options.length > 1 && (
      <ParkField label={`Parks for ${name}`} {...parks} />
    )}
  </>
);

export default MemberFields;
