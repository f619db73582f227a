import CheckboxGroup from '../../components/common/CheckboxGroup';
import Disclosure from '../../components/common/Disclosure';
import { formatList } from '../../utils/text';

/** Chooses the `tiers` on which a painting is repeated. Draws nothing without any. */
const OtherTiersField = ({ tiers, value, describeEffect, onChange }) => {
  const chosenNames = tiers
    .filter(({ id }) => value.includes(id))
    .map(({ name }) => name);
  return (
    tiers.length > 0 && (
      <Disclosure
        label="Also paint on other tiers"
        detail={formatList(chosenNames) || 'None chosen'}
      >
        <CheckboxGroup
          hint="The days that you paint or clear below change on these tiers too, for the same parks. Their other days stay."
          options={tiers.map(({ id, name }) => ({
            value: id,
            label: name,
            detail: value.includes(id) && describeEffect(id),
          }))}
          value={value}
          onChange={onChange}
        />
      </Disclosure>
    )
  );
};

export default OtherTiersField;
