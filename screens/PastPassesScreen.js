import { useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import ListBody from '../components/common/ListBody';
import ScreenFrame from '../components/common/ScreenFrame';
import PassCard from '../components/payback/PassCard';
import { getPassSummary, selectPastPasses } from '../store/passSelectors';
import { selectContext } from '../store/selectors';

const PastPassesScreen = ({ navigation }) => {
  const context = useSelector(selectContext);
  const passes = useSelector(selectPastPasses);
  return (
    <ScreenFrame title="Past passes" onBack={navigation.goBack}>
      <ListBody
        data={passes}
        initialNumToRender={4}
        renderItem={({ item: pass }) => (
          <PassCard
            summary={getPassSummary(context, pass)}
            onOpen={() =>
              navigation.navigate('PassDetail', { passId: pass.id })
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="archive-outline"
            title="No past passes"
            message="A term moves here once it has ended and been renewed."
          />
        }
      />
    </ScreenFrame>
  );
};

export default PastPassesScreen;
