import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const LinkButton = ({ label, color = colors.sage, isCentered, onPress }) => (
  <Touchable label={label} onPress={() => onPress()} style={styles.button}>
    <AppText
      variant="label"
      color={color}
      isCentered={isCentered}
      style={styles.label}
    >
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});

export default LinkButton;
