import { useDispatch, useSelector } from 'react-redux';
import { useReducedMotion } from '../components/common/useReducedMotion';
import CelebrationDialog from '../components/payback/CelebrationDialog';
import { selectCelebratedSummaries } from '../store/passSelectors';
import { celebrationChanged } from '../store/transientSlice';

/** Shows the celebration over whichever screen is open. */
const CelebrationHost = () => {
  const dispatch = useDispatch();
  const summaries = useSelector(selectCelebratedSummaries);
  const isMotionReduced = useReducedMotion();
  return (
    summaries.length > 0 && (
      <CelebrationDialog
        summaries={summaries}
        isMotionReduced={isMotionReduced}
        onClose={() => dispatch(celebrationChanged([]))}
      />
    )
  );
};

export default CelebrationHost;
