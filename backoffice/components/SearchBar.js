import { StyleSheet, TextInput, View } from 'react-native';
import Icon from '../../components/common/Icon';
import IconButton from '../../components/common/IconButton';
import {
  colors,
  inputBox,
  layout,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';

/** A search box, with a round Add button where `onAdd` is given. */
const SearchBar = ({ label, value, addLabel, onChange, onAdd }) => (
  <View style={layout.row}>
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textMuted}
      value={value}
      onChangeText={onChange}
      style={styles.input}
    />
    <View style={styles.icon}>
      <Icon name="search" color={colors.sage} />
    </View>
    {onAdd && (
      <IconButton
        label={addLabel}
        icon="add"
        size={28}
        color={colors.ink}
        onPress={onAdd}
        style={styles.addButton}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  input: {
    ...inputBox,
    ...typography.input,
    flex: 1,
    minWidth: 0,
    paddingLeft: sizes.touchTarget,
    borderRadius: radii.hero,
    color: colors.text,
  },
  icon: { position: 'absolute', left: spacing.gutter, pointerEvents: 'none' },
  addButton: {
    width: sizes.control,
    height: sizes.control,
    backgroundColor: colors.sage,
  },
});

export default SearchBar;
