import { useState } from 'react';
import DateField from '../../components/common/DateField';
import Field from '../../components/common/Field';
import FormFrame from '../../components/common/FormFrame';
import LinkButton from '../../components/common/LinkButton';
import SelectField from '../../components/common/SelectField';
import { statusColors } from '../../theme';
import { listUnique } from '../../utils/collections';
import BlockoutRuleDialog from '../components/BlockoutRuleDialog';
import BrowserDateInput from '../components/BrowserDateInput';
import DatePainter from '../components/DatePainter';
import LastChange from '../components/LastChange';
import { useDraftForm } from '../hooks/useDraftForm';
import { useWorkspace } from '../hooks/useWorkspace';
import {
  buildBlockoutChanges,
  chooseInitialRuleKey,
  createBlockoutValues,
  describeRule,
} from '../services/blockoutService';
import { chooseInitialDate } from '../services/paintService';

const DATES_LABEL = 'Blocked days';
const KNOWN_THROUGH_LABEL = 'Blockouts known through';

const BlockoutFormScreen = ({ navigation, tierId }) => {
  const { today } = useWorkspace();
  const form = useDraftForm({
    createValues: index => createBlockoutValues(index, tierId),
    describeField: name =>
      name === 'blockoutsKnownThrough' ? KNOWN_THROUGH_LABEL : DATES_LABEL,
  });
  const { baseIndex, values, errors, changeValues } = form;
  const { blockoutsKnownThrough, ...datesByRule } = values;
  const [ruleKey, setRuleKey] = useState(() =>
    chooseInitialRuleKey(datesByRule),
  );
  const [isAddingRule, setIsAddingRule] = useState(false);
  const tier = baseIndex.tiers.get(tierId);
  const ruleKeys = listUnique([...Object.keys(datesByRule), ruleKey]);

  const describeOtherRules = date =>
    ruleKeys
      .filter(key => key !== ruleKey && datesByRule[key].includes(date))
      .map(key => describeRule(baseIndex, key))
      .join('. ');

  const addRule = newRuleKey => {
    setRuleKey(newRuleKey);
    setIsAddingRule(false);
  };

  return (
    <FormFrame
      title={`${tier.name} blockouts`}
      form={form}
      saveLabel="Save blockouts"
      onSave={() =>
        form.submit(buildBlockoutChanges(baseIndex, tierId, values))
      }
      onBack={navigation.goBack}
    >
      <LastChange record={baseIndex.blockoutCalendars.get(tierId)} />
      <SelectField
        label="What is blocked"
        options={ruleKeys.map(key => ({
          value: key,
          label: describeRule(baseIndex, key),
        }))}
        value={ruleKey}
        onChange={setRuleKey}
      />
      <LinkButton
        label="Block only some parks or hours"
        onPress={() => setIsAddingRule(true)}
      />
      <Field
        label={DATES_LABEL}
        hint={
          ruleKeys.length > 1 &&
          'A dot marks a day with another kind of blockout.'
        }
        error={errors.blockouts}
      >
        <DatePainter
          value={datesByRule[ruleKey] ?? []}
          today={today}
          initialDate={chooseInitialDate(
            baseIndex.events.get(tier.eventId)?.dates ?? [],
            today,
          )}
          color={statusColors.error.onDark}
          getNote={describeOtherRules}
          onChange={dates => changeValues({ [ruleKey]: dates })}
        />
      </Field>
      <DateField
        DateInput={BrowserDateInput}
        label={KNOWN_THROUGH_LABEL}
        hint="After this day the app says “Blockouts not published yet”. Leave blank if the list is complete."
        value={blockoutsKnownThrough}
        error={errors.blockoutsKnownThrough}
        onChange={date => changeValues({ blockoutsKnownThrough: date })}
      />
      {isAddingRule && (
        <BlockoutRuleDialog
          parks={tier.parkIds.map(id => baseIndex.parks.get(id))}
          onAdd={addRule}
          onClose={() => setIsAddingRule(false)}
        />
      )}
    </FormFrame>
  );
};

export default BlockoutFormScreen;
