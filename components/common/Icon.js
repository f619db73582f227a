import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { colors } from '../../theme';

const Icon = ({ name, size = 20, color = colors.text }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
