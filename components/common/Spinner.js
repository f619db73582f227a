import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme';

// A phone's screen reader skips an ActivityIndicator unless it is `accessible`.
const Spinner = ({ label, size }) => (
  <ActivityIndicator
    accessible
    role="progressbar"
    aria-label={label}
    size={size}
    color={colors.sage}
  />
);

export default Spinner;
