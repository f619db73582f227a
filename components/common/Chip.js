import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `role` is 'button', 'radio' or 'checkbox'. `onPress` receives `value`. */
const Chip = ({
  label,
  artwork,
  value,
  role = 'button',
  isSelected = false,
  onPress,
}) => (
  <Touchable
    label={label}
    role={role}
    aria-checked={role === 'button' ? undefined : isSelected}
    onPress={() => onPress(value)}
    style={[
      styles.chip,
      artwork && styles.withArtwork,
      isSelected && styles.selected,
    ]}
  >
    {artwork}
    <AppText
      variant="label"
      color={isSelected ? colors.ink : colors.text}
      style={styles.label}
    >
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.hero,
    backgroundColor: colors.raised,
  },
  withArtwork: { paddingLeft: spacing.small, paddingRight: spacing.gap },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.sage },
});

export default memo(Chip);
