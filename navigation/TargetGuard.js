import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import PillButton from '../components/common/PillButton';
import CatalogWaitScreen from '../screens/CatalogWaitScreen';
import { selectTargetStatus } from '../store/routeSelectors';

/** Renders a screen only while the records that its route names exist, and otherwise goes back. */
const TargetGuard = ({ navigation, route, children }) => {
  const isFocused = useIsFocused();
  const status = useSelector(state => selectTargetStatus(state, route.params));

  useEffect(() => {
    if (status === 'missing' && isFocused) {
      navigation.goBack();
    }
  }, [status, isFocused, navigation]);

  if (status === 'waiting') {
    return (
      <CatalogWaitScreen
        title="Gateworth"
        onBack={navigation.goBack}
        footer={
          <PillButton
            label="Go to Home"
            variant="secondary"
            onPress={() => navigation.popToTop()}
          />
        }
      />
    );
  }
  return status === 'found' ? children : null;
};

export default TargetGuard;
