import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from './AppText';
import Spinner from './Spinner';

const LoadingState = ({ message }) => (
  <View style={styles.container}>
    <Spinner size="large" label={message} />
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
