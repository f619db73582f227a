import ChipField from '../common/ChipField';
import Disclosure from '../common/Disclosure';

// More chips than this push Parking used off a phone's screen.
const MAX_EXPANDED_OPTION_COUNT = 8;

/** A ChipField of people, which starts collapsed for a large household. */
const PartyField = props => {
  const { options, value, error } = props;
  const selectedOptions = options.filter(option =>
    value.includes(option.value),
  );
  const field = <ChipField label="Who went" {...props} />;
  return options.length > MAX_EXPANDED_OPTION_COUNT ? (
    <Disclosure
      label={`${selectedOptions.length} of ${options.length} people went`}
      isForcedOpen={Boolean(error)}
    >
      {field}
    </Disclosure>
  ) : (
    field
  );
};

export default PartyField;
