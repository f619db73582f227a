import { useIsFocused } from '@react-navigation/native';
import ToastScope from '../components/common/ToastScope';

/** Wraps each screen of the stack and of the tabs. */
const ScreenLayout = ({ children }) => (
  <ToastScope isFocused={useIsFocused()}>{children}</ToastScope>
);

export default ScreenLayout;
