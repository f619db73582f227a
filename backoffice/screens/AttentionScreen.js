import { Fragment } from 'react';
import EmptyState from '../../components/common/EmptyState';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScrollBody from '../../components/common/ScrollBody';
import SectionTitle from '../../components/common/SectionTitle';
import RefreshNotice from '../components/RefreshNotice';
import { useWorkspace } from '../hooks/useWorkspace';
import { listAttentionSections } from '../services/attentionService';

const AttentionScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const sections = listAttentionSections(workspace);
  return (
    <ScreenFrame title="Needs attention" onBack={navigation.goBack}>
      <ScrollBody>
        <RefreshNotice workspace={workspace} />
        {sections.length === 0 && (
          <EmptyState
            icon="checkmark-done-outline"
            title="All caught up"
            message="Blockouts, event dates, houses and crowd words are all current."
          />
        )}
        {sections.map(({ title, icon, items }) => (
          <Fragment key={title}>
            <SectionTitle title={title} detail={String(items.length)} />
            <ListCard>
              {items.map(item => (
                <ListRow
                  key={item.id}
                  icon={icon}
                  title={item.title}
                  detail={item.detail}
                  onPress={() => navigation.navigate(...item.route)}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScrollBody>
    </ScreenFrame>
  );
};

export default AttentionScreen;
