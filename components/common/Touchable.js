import { Platform, Pressable, StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme';

const RIPPLE = { color: colors.ripple, foreground: true };

/** The base of every control: a role, a name, a 44-point target and press feedback. */
const Touchable = ({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) => {
  const hasRipple = Platform.OS === 'android';
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      android_ripple={RIPPLE}
      style={({ pressed }) => [
        styles.target,
        style,
        hasRipple ? styles.clipped : pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  // Keeps the ripple inside rounded corners.
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});

export default Touchable;
