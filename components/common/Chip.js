import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `role` is 'button', 'radio' or 'checkbox'. */
const Chip = ({ label, role = 'button', isSelected = false, onPress }) => (
  <Touchable
    label={label}
    role={role}
    aria-checked={role === 'button' ? undefined : isSelected}
    onPress={() => onPress()}
    style={[styles.chip, isSelected && styles.selected]}
  >
    <AppText variant="label" color={isSelected ? colors.ink : colors.text}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.hero,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.sage },
});

export default Chip;
