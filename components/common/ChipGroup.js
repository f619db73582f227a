import { View } from 'react-native';
import { layout } from '../../theme';
import { toggleItem } from '../../utils/collections';
import Chip from './Chip';

/** `options` are { value, label, artwork? }. An array `value` makes them checkboxes; otherwise they are radios. */
const ChipGroup = ({ label, options, value, onChange }) => {
  const isMultiple = Array.isArray(value);
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={layout.wrap}
    >
      {options.map(option => {
        const isSelected = isMultiple
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Chip
            key={String(option.value)}
            label={option.label}
            artwork={option.artwork}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isMultiple
                  ? toggleItem(value, option.value, !isSelected)
                  : option.value,
              )
            }
          />
        );
      })}
    </View>
  );
};

export default ChipGroup;
