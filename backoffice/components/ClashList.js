import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ChipField from '../../components/common/ChipField';
import Field from '../../components/common/Field';
import { statusColors } from '../../theme';
import { findChosenOption } from '../services/draftService';

/** Both values of each clash in a `form` from useDraftForm. Draws nothing without any. */
const ClashList = ({ form: { clashes, values, errors, chooseClashOption } }) =>
  clashes.length > 0 && (
    <Field error={errors.clashes}>
      <Card>
        <AppText
          variant="cardTitle"
          color={statusColors.warning.onDark}
          role="heading"
          aria-level={2}
        >
          You both changed
        </AppText>
        {clashes.map(clash => (
          <ChipField
            key={clash.label}
            label={clash.label}
            options={clash.options.map(({ label }, value) => ({
              label,
              value,
            }))}
            value={clash.options.indexOf(findChosenOption(clash, values))}
            onChange={optionIndex =>
              chooseClashOption(clash, clash.options[optionIndex])
            }
          />
        ))}
      </Card>
    </Field>
  );

export default ClashList;
