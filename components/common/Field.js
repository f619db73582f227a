import { StyleSheet, View } from 'react-native';
import { colors, statusColors } from '../../theme';
import Announcement from './Announcement';
import AppText from './AppText';

/** The label above an input, and its error or hint below. */
const Field = ({ label, hint, error, children }) => (
  <View style={styles.field}>
    <AppText variant="label" color={colors.textSoft}>
      {label}
    </AppText>
    {children}
    {error ? (
      <Announcement message={error} color={statusColors.error.onDark} />
    ) : null}
    {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default Field;
