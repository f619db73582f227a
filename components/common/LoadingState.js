import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import AppText from './AppText';

const LoadingState = ({ message }) => (
  <View style={styles.container}>
    <ActivityIndicator size="large" color={colors.sage} aria-label={message} />
    <AppText isCentered>{message}</AppText>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.wide,
  },
});

export default LoadingState;
