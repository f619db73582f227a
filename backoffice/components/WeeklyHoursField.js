import { StyleSheet, View } from 'react-native';
import CheckboxRow from '../../components/common/CheckboxRow';
import Field from '../../components/common/Field';
import LinkButton from '../../components/common/LinkButton';
import ListCard from '../../components/common/ListCard';
import { layout, spacing } from '../../theme';
import { WEEKDAY_NAMES } from '../../utils/dateFormats';
import TimeField from './TimeField';

const PART_LABELS = { open: 'Opens', close: 'Closes' };

/** `value` has an { isOpen, open, close } for each weekday from Sunday. */
const WeeklyHoursField = ({ label, value, getError, onChange }) => {
  const changeDay = (weekday, changes) =>
    onChange(value.with(weekday, { ...value[weekday], ...changes }));
  return (
    <Field label={label}>
      <ListCard>
        {value.map((day, weekday) => (
          <View key={weekday} style={layout.wrap}>
            <View style={styles.weekday}>
              <CheckboxRow
                label={WEEKDAY_NAMES[weekday]}
                detail={day.isOpen ? undefined : 'Closed'}
                isChecked={day.isOpen}
                onChange={isOpen => changeDay(weekday, { isOpen })}
              />
            </View>
            {day.isOpen && (
              <View style={styles.times}>
                {Object.entries(PART_LABELS).map(([part, partLabel]) => (
                  <View key={part} style={layout.fill}>
                    <TimeField
                      label={partLabel}
                      aria-label={`${partLabel} on ${WEEKDAY_NAMES[weekday]}`}
                      value={day[part]}
                      error={getError(weekday, part)}
                      onChange={text => changeDay(weekday, { [part]: text })}
                    />
                  </View>
                ))}
              </View>
            )}
          </View>
        ))}
        <LinkButton
          label="Use Sunday’s hours all week"
          onPress={() => onChange(value.map(() => value[0]))}
        />
      </ListCard>
    </Field>
  );
};

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, flexBasis: 130 },
  times: {
    flexGrow: 3,
    flexBasis: 240,
    flexDirection: 'row',
    gap: spacing.gap,
  },
});

export default WeeklyHoursField;
