import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DateField from '../../components/common/DateField';
import Field from '../../components/common/Field';
import LinkButton from '../../components/common/LinkButton';
import SelectField from '../../components/common/SelectField';
import { layout, spacing, statusColors } from '../../theme';
import { listUnique } from '../../utils/collections';
import BlockoutRuleDialog from '../components/BlockoutRuleDialog';
import BrowserDateInput from '../components/BrowserDateInput';
import CalendarFormFrame from '../components/CalendarFormFrame';
import ClashList from '../components/ClashList';
import DatePainter from '../components/DatePainter';
import LastChange from '../components/LastChange';
import OtherTiersField from '../components/OtherTiersField';
import { useDraftForm } from '../hooks/useDraftForm';
import { useWorkspace } from '../hooks/useWorkspace';
import {
  addStrokes,
  createBlockoutFormModel,
  describeRepeatedEdits,
  listRelatedTiers,
} from '../services/blockoutFormService';
import {
  chooseInitialRuleKey,
  describeRule,
  KNOWN_THROUGH_FIELD,
} from '../services/blockoutService';
import { paintDates } from '../services/paintService';

const BlockoutFormScreen = ({ navigation, tierId }) => {
  const { today } = useWorkspace();
  const [strokes, setStrokes] = useState([]);
  const [otherTierIds, setOtherTierIds] = useState([]);
  const form = useDraftForm(
    createBlockoutFormModel({ strokes, otherTierIds }),
    tierId,
    strokes.length > 0 && otherTierIds.length > 0,
  );
  const { baseIndex, values, errors, changeValues } = form;
  const { blockoutsKnownThrough, ...datesByRule } = values;
  const [ruleKey, setRuleKey] = useState(() =>
    chooseInitialRuleKey(datesByRule),
  );
  const [isAddingRule, setIsAddingRule] = useState(false);
  const tier = baseIndex.tiers.get(tierId);
  const ruleKeys = listUnique([...Object.keys(datesByRule), ruleKey]);
  const dates = datesByRule[ruleKey] ?? [];

  const paintBlockouts = (targetDates, isPainted) => {
    changeValues({ [ruleKey]: paintDates(dates, targetDates, isPainted) });
    setStrokes(
      addStrokes(
        strokes,
        { ruleKey, dates: targetDates, isPainted },
        form.baseValues[ruleKey] ?? [],
      ),
    );
  };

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
    <CalendarFormFrame
      title={`${tier.name} blockouts`}
      form={form}
      saveLabel={
        otherTierIds.length > 0
          ? `Save blockouts for ${otherTierIds.length + 1} tiers`
          : 'Save blockouts'
      }
      onSave={form.save}
      onBack={navigation.goBack}
    >
      <LastChange record={baseIndex.blockoutCalendars.get(tierId)} />
      <ClashList form={form} />
      <OtherTiersField
        tiers={listRelatedTiers(baseIndex, tier)}
        value={otherTierIds}
        describeEffect={id =>
          describeRepeatedEdits(baseIndex, form, strokes, id)
        }
        onChange={setOtherTierIds}
      />
      <View style={[layout.wrap, styles.rule]}>
        <View style={styles.ruleSelect}>
          <SelectField
            label="What is blocked"
            options={ruleKeys.map(key => ({
              value: key,
              label: describeRule(baseIndex, key),
            }))}
            value={ruleKey}
            onChange={setRuleKey}
          />
        </View>
        <LinkButton
          label="Block only some parks or hours"
          onPress={() => setIsAddingRule(true)}
        />
      </View>
      <Field
        label="Blocked days"
        hint={
          ruleKeys.length > 1 &&
          'A dot marks a day with another kind of blockout.'
        }
      >
        <DatePainter
          value={dates}
          today={today}
          focusDates={baseIndex.events.get(tier.eventId)?.dates ?? []}
          color={statusColors.error.onDark}
          error={errors.blockouts}
          getNote={describeOtherRules}
          onPaint={paintBlockouts}
          onInputError={message => form.changeInputError('blockouts', message)}
        />
      </Field>
      <DateField
        DateInput={BrowserDateInput}
        label={KNOWN_THROUGH_FIELD.label}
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
    </CalendarFormFrame>
  );
};

const styles = StyleSheet.create({
  rule: { alignItems: 'flex-end', columnGap: spacing.gutter, rowGap: 0 },
  ruleSelect: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});

export default BlockoutFormScreen;
