import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

/** Shows `artwork` or else `icon`; `children` are the next steps. */
const EmptyState = ({ icon, artwork, title, message, children }) => (
  <View style={styles.container}>
    {artwork ?? (
      <View style={styles.iconCircle}>
        <Icon name={icon} size={36} color={colors.sage} />
      </View>
    )}
    <AppText
      variant="heading"
      color={colors.sage}
      role="heading"
      aria-level={2}
      isCentered
    >
      {title}
    </AppText>
    <AppText isCentered>{message}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.wide,
  },
  iconCircle: {
    alignSelf: 'center',
    padding: spacing.wide,
    borderRadius: radii.pill,
    backgroundColor: colors.greenPanel,
  },
});

export default EmptyState;
