import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  label,
  icon,
  color,
  size = 24,
  disabled,
  onPress,
  style,
}) => (
  <Touchable
    label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.button, style]}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default IconButton;
