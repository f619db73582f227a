import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useReducedMotion } from '../components/common/useReducedMotion';
import CelebrationDialog from '../components/payback/CelebrationDialog';
import { useAdapters } from '../hooks/useAdapters';
import { selectCelebratedSummaries } from '../store/passSelectors';
import { celebrationChanged } from '../store/transientSlice';

/** Shows the celebration over whichever screen is open. */
const CelebrationHost = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const summaries = useSelector(selectCelebratedSummaries);
  const isMotionReduced = useReducedMotion();
  const isCelebrating = summaries.length > 0;

  useEffect(() => {
    if (isCelebrating) {
      haptics.playSuccess();
    }
  }, [haptics, isCelebrating]);

  const closeCelebration = () => dispatch(celebrationChanged([]));

  const openShareCard = () => {
    closeCelebration();
    navigation.navigate('ShareCard', {
      kind: 'paidBack',
      passId: summaries[0].pass.id,
    });
  };

  return (
    isCelebrating && (
      <CelebrationDialog
        summaries={summaries}
        isMotionReduced={isMotionReduced}
        onShare={openShareCard}
        onClose={closeCelebration}
      />
    )
  );
};

export default CelebrationHost;
