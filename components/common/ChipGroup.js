import { View } from 'react-native';
import { layout } from '../../theme';
import { toggleItem } from '../../utils/collections';
import { useStableCallback } from '../../utils/useStableCallback';
import Chip from './Chip';

/** `options` are { value, label, artwork? }. An array `value` makes them checkboxes; otherwise they are radios. */
const ChipGroup = ({ label, options, value, onChange }) => {
  const isMultiple = Array.isArray(value);
  const isSelected = optionValue =>
    isMultiple ? value.includes(optionValue) : value === optionValue;
  const selectOption = useStableCallback(optionValue =>
    onChange(
      isMultiple
        ? toggleItem(value, optionValue, !isSelected(optionValue))
        : optionValue,
    ),
  );
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={layout.wrap}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          artwork={option.artwork}
          value={option.value}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isSelected(option.value)}
          onPress={selectOption}
        />
      ))}
    </View>
  );
};

export default ChipGroup;
