import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../theme';

/** The base of every control: a role, a name, a 44-point target and press feedback. */
const Touchable = ({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});

export default Touchable;
