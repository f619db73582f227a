import Disclosure from '../common/Disclosure';
import EntrySavingField from './EntrySavingField';
import MemberFields from './MemberFields';

/** The day's entry saving and, for several people, each one's own fields. */
const EntrySavingSection = ({ fieldProps, memberFields }) => (
  <>
    <EntrySavingField
      label="Entry saving"
      hint={`What admission would have cost${memberFields.length > 1 ? ' each person' : ''} without a pass.`}
      {...fieldProps}
    />
    {memberFields.length > 1 && (
      <Disclosure
        label="Different for one person"
        isForcedOpen={memberFields.some(({ entrySaving }) => entrySaving.error)}
      >
        {memberFields.map(fields => (
          <MemberFields key={fields.name} {...fields} />
        ))}
      </Disclosure>
    )}
  </>
);

export default EntrySavingSection;
