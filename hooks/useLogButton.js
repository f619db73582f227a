import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { findNightOnDate } from '../services/nights/nightService';
import { selectLedgers, selectTonightDate } from '../store/selectors';

/** Returns a function from a pass to the props of its logging button on Home. */
export const useLogButton = () => {
  const navigation = useNavigation();
  const ledgers = useSelector(selectLedgers);
  const tonightDate = useSelector(selectTonightDate);

  return ({ id: passId, kind }) => {
    if (kind === 'annual') {
      return {
        label: 'Log visit',
        icon: 'add',
        onPress: () => navigation.navigate('LogVisit', { passId }),
      };
    }
    const tonight = findNightOnDate(ledgers[passId], tonightDate);
    const isOpen = tonight?.state === 'open';
    return {
      label: isOpen ? 'Continue tonight' : 'Add night',
      icon: 'moon',
      variant: 'halloween',
      onPress: () =>
        isOpen
          ? navigation.navigate('NightDetail', { passId, nightId: tonight.id })
          : navigation.navigate('AddNight', { passId }),
    };
  };
};
