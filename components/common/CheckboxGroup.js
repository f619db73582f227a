import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { toggleItem } from '../../utils/collections';
import CheckboxRow from './CheckboxRow';
import Field from './Field';

/** `options` are { value, label, detail? }; `value` lists the checked ones. */
const CheckboxGroup = ({ label, hint, error, options, value, onChange }) => (
  <Field label={label} hint={hint} error={error}>
    <View style={styles.group}>
      {options.map(option => (
        <CheckboxRow
          key={option.value}
          label={option.label}
          detail={option.detail}
          isChecked={value.includes(option.value)}
          onChange={isChecked =>
            onChange(toggleItem(value, option.value, isChecked))
          }
        />
      ))}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  group: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
});

export default CheckboxGroup;
