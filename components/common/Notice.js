import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing, statusColors } from '../../theme';
import Announcement from './Announcement';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';

const TONE_ICONS = {
  neutral: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/** Warnings and errors are announced. `action` is { label, onPress }. */
const Notice = ({ message, tone = 'neutral', action }) => {
  const color = statusColors[tone].onDark;
  return (
    <View style={[styles.notice, action && styles.withAction]}>
      <Icon name={TONE_ICONS[tone]} color={color} />
      <View style={layout.fill}>
        {tone === 'neutral' ? (
          <AppText>{message}</AppText>
        ) : (
          <Announcement message={message} color={color} />
        )}
        {action && <LinkButton color={colors.text} {...action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.small,
    padding: spacing.gap,
    borderRadius: radii.small,
    backgroundColor: colors.raised,
  },
  withAction: { paddingBottom: 0 },
});

export default Notice;
