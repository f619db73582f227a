import { Picker } from '@react-native-picker/picker';
import { memo, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import {
  colors,
  inputBox,
  layout,
  sizes,
  statusColors,
  typography,
} from '../../theme';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import Touchable from './Touchable';

/** `options` are { value, label } with string values; '' is no selection. */
const SelectField = ({
  label,
  value,
  options,
  placeholder,
  hint,
  error,
  onChange,
}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  // iOS renders a tall wheel, so there it stays collapsed behind the chosen value.
  const isCollapsible = Platform.OS === 'ios';
  const selectedOption = options.find(option => option.value === value);
  // The native pickers select by index, so the placeholder keeps its row after a selection.
  const items = placeholder
    ? [
        { value: '', label: placeholder, isDisabled: Boolean(selectedOption) },
        ...options,
      ]
    : options;
  const selectedLabel = (selectedOption ?? items[0])?.label;

  const changeValue = selectedValue => {
    // The iOS wheel can stop on a disabled row, and Android also reports the current value.
    const isPlaceholder = placeholder && selectedValue === '';
    if (!isPlaceholder && selectedValue !== value) {
      onChange(selectedValue);
    }
  };

  const toggleWheel = () => {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  };

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[inputBox, error && styles.invalid]}>
        {isCollapsible && (
          <Touchable
            label={`${label}: ${selectedLabel}`}
            aria-expanded={isExpanded}
            onPress={toggleWheel}
            style={[layout.row, styles.summary]}
          >
            <AppText variant="input" style={layout.fill}>
              {selectedLabel}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </Touchable>
        )}
        {(isExpanded || !isCollapsible) && (
          <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={changeValue}
            dropdownIconColor={colors.text}
            itemStyle={styles.item}
            style={[styles.item, styles.picker]}
          >
            {items.map(item => (
              <Picker.Item
                key={item.value}
                value={item.value}
                label={item.label}
                enabled={!item.isDisabled}
                style={styles.androidItem}
              />
            ))}
          </Picker>
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  invalid: { borderColor: statusColors.error.onDark },
  summary: { minHeight: sizes.control - 2 },
  item: { ...typography.input, color: colors.text },
  androidItem: { fontFamily: typography.input.fontFamily },
  picker: {
    minHeight: sizes.control - 2,
    borderWidth: 0,
    backgroundColor: colors.card,
  },
});

export default memo(SelectField);
