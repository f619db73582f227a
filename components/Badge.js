import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, statusColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ label, tone = 'neutral', icon, isFilled }) => {
  const toneColor = statusColors[tone].onDark;
  const color = isFilled ? colors.ink : toneColor;
  const backgroundColor = isFilled ? toneColor : colors.raised;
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
