import { useSelector } from 'react-redux';
import EmptyState from '../components/common/EmptyState';
import ListBody from '../components/common/ListBody';
import ScreenFrame from '../components/common/ScreenFrame';
import PassCard from '../components/payback/PassCard';
import { summarizePass } from '../services/payback/paybackPresenter';
import { selectViewContext } from '../store/contexts';
import { selectPastTerms } from '../store/passSelectors';

const PastPassesScreen = ({ navigation }) => {
  const context = useSelector(selectViewContext);
  const passes = useSelector(selectPastTerms);
  return (
    <ScreenFrame title="Past passes" onBack={navigation.goBack}>
      <ListBody
        data={passes}
        initialNumToRender={4}
        renderItem={({ item: pass }) => (
          <PassCard
            summary={summarizePass(context, context.ledgers[pass.id])}
            onOpen={() =>
              navigation.navigate('PassDetail', { passId: pass.id })
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="archive-outline"
            title="No past passes"
            message="A term moves here after it has ended."
          />
        }
      />
    </ScreenFrame>
  );
};

export default PastPassesScreen;
