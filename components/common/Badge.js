import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, statusColors } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

const getColors = ({ tone = 'neutral', isFilled, isOnLight }) => {
  const { onDark, onLight } = statusColors[tone];
  if (isOnLight) {
    return isFilled
      ? { color: colors.text, backgroundColor: onLight }
      : { color: onLight, backgroundColor: colors.lightPill };
  }
  return isFilled
    ? { color: colors.ink, backgroundColor: onDark }
    : { color: onDark, backgroundColor: colors.raised };
};

const Badge = ({ label, icon, ...appearance }) => {
  const { color, backgroundColor } = getColors(appearance);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.small,
  },
  label: { flexShrink: 1 },
});

export default Badge;
