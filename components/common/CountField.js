import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme';
import AppText from './AppText';
import Field from './Field';
import IconButton from './IconButton';

/** A whole number from 1, changed one step at a time. */
const CountField = ({ label, value, error, onChange }) => (
  <Field error={error}>
    <View role="group" aria-label={label} style={layout.row}>
      <AppText variant="label" color={colors.textSoft} style={layout.fill}>
        {label}
      </AppText>
      <IconButton
        label="One fewer"
        icon="remove"
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      />
      <AppText
        variant="cardTitle"
        aria-live="polite"
        isCentered
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        label="One more"
        icon="add"
        onPress={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  </Field>
);

const styles = StyleSheet.create({
  button: { backgroundColor: colors.raised },
  value: { minWidth: 28 },
});

export default CountField;
