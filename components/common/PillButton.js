import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, statusColors } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.forest, color: colors.text },
  secondary: { backgroundColor: colors.track, color: colors.text },
  danger: { backgroundColor: colors.raised, color: statusColors.error.onDark },
  halloween: {
    backgroundColor: colors.halloween,
    color: colors.ink,
  },
};

const PillButton = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  onPress,
  style,
}) => {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant="cardTitle"
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radii.hero,
  },
  label: { flexShrink: 1 },
});

export default PillButton;
