import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../theme';
import { formatWeekdayDate } from '../../utils/dateFormats';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import SectionTitle from '../common/SectionTitle';
import ParkGroup from './ParkGroup';

/** Home's light cards: the user's parks on one date, one card a resort. */
const DayStrip = ({ title, groups, onOpenPark, onFindDay }) => (
  <>
    <View style={[layout.wrap, styles.titleRow]}>
      <SectionTitle
        title={title}
        detail={formatWeekdayDate(groups[0].rows[0].date)}
      />
      {onFindDay && (
        <Chip
          label="Find a day"
          artwork={<Icon name="search" size={18} />}
          onPress={onFindDay}
        />
      )}
    </View>
    {groups.map(group => (
      <Card key={group.resortId} color={colors.lightCard} style={styles.card}>
        <ParkGroup
          group={group}
          hasTitle={groups.length > 1}
          isOnLight
          onOpenPark={onOpenPark}
        />
      </Card>
    ))}
  </>
);

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  card: { borderRadius: radii.hero },
});

export default memo(DayStrip);
