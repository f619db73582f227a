import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import IconButton from '../../components/common/IconButton';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScrollBody from '../../components/common/ScrollBody';
import { colors, spacing, statusColors } from '../../theme';
import { sumBy } from '../../utils/collections';
import { formatWeekdayDate } from '../../utils/dateFormats';
import { formatCount } from '../../utils/text';
import RefreshNotice from '../components/RefreshNotice';
import Tile from '../components/Tile';
import { useWorkspace } from '../hooks/useWorkspace';
import { listAttentionSections } from '../services/attentionService';
import { RECORD_LABELS } from '../services/recordLabels';
import { listRecords } from '../services/recordListService';

// Past park days are loaded only on request, so they are not counted.
const describeCount = ({ index, today }, type) => {
  const records = listRecords(index, type);
  return type === 'hoursExceptions'
    ? formatCount(
        records.filter(({ date }) => date >= today).length,
        'upcoming day',
      )
    : formatCount(records.length, RECORD_LABELS[type].noun);
};

const TilesScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const { editor, today, signOut } = workspace;
  const attentionCount = sumBy(
    listAttentionSections(workspace),
    ({ items }) => items.length,
  );
  return (
    <ScreenFrame
      title="Gateworth back office"
      headerActions={
        <IconButton label="Sign out" icon="log-out-outline" onPress={signOut} />
      }
    >
      <ScrollBody>
        <RefreshNotice workspace={workspace} />
        <View style={styles.grid}>
          <Tile
            title="Today"
            detail={formatWeekdayDate(today)}
            icon="today-outline"
            color={colors.greenPanel}
            onPress={() => navigation.navigate('Today')}
          />
          <Tile
            title="Needs attention"
            detail={
              attentionCount > 0
                ? formatCount(attentionCount, 'item')
                : 'All caught up'
            }
            icon="flag-outline"
            iconColor={
              attentionCount > 0 ? statusColors.warning.onDark : undefined
            }
            color={colors.greenPanel}
            onPress={() => navigation.navigate('Attention')}
          />
          <Tile
            title="Recent changes"
            detail="Review or undo a save"
            icon="arrow-undo-outline"
            color={colors.greenPanel}
            onPress={() => navigation.navigate('RecentChanges')}
          />
        </View>
        <View style={styles.grid}>
          {Object.entries(RECORD_LABELS).map(([type, { title, icon }]) => (
            <Tile
              key={type}
              title={title}
              detail={describeCount(workspace, type)}
              icon={icon}
              onPress={() => navigation.navigate('RecordList', { type })}
            />
          ))}
        </View>
        <AppText variant="caption" isCentered>
          Signed in as {editor.name}. What you save is published within a
          minute. All times are Florida time.
        </AppText>
      </ScrollBody>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});

export default TilesScreen;
