import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, statusColors } from '../../theme';
import Announcement from './Announcement';
import AppText from './AppText';
import { FormContext } from './FormContext';
import { useRegisteredRef } from './useRegisteredRef';

/** The label above an input, and its error or hint below. */
const Field = ({ label, hint, error, children }) => {
  const form = useContext(FormContext);
  const ref = useRegisteredRef(error ? form?.invalidFields : null);
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {label && (
        <AppText variant="label" color={colors.textSoft}>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <Announcement message={error} color={statusColors.error.onDark} />
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default Field;
