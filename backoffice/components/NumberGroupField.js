import { StyleSheet, View } from 'react-native';
import Card from '../../components/common/Card';
import Field from '../../components/common/Field';
import TextField from '../../components/common/TextField';

/** Several numbers that make one value. `value` and `partLabels` have the same keys. */
const NumberGroupField = ({
  label,
  hint,
  partLabels,
  value,
  getError,
  onChange,
  onSubmitEditing,
}) => (
  <Field label={label} hint={hint} error={getError()}>
    <Card style={styles.parts}>
      {Object.entries(partLabels).map(([part, partLabel]) => (
        <View key={part} style={styles.part}>
          <TextField
            label={partLabel}
            value={value[part]}
            error={getError(part)}
            onChange={text => onChange({ ...value, [part]: text })}
            onSubmitEditing={onSubmitEditing}
          />
        </View>
      ))}
    </Card>
  </Field>
);

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { flexGrow: 1, flexBasis: 120 },
});

export default NumberGroupField;
