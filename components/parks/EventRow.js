import { StyleSheet, View } from 'react-native';
import { colors, eventKindStyles, layout, sizes } from '../../theme';
import { formatShortMonth } from '../../utils/dateFormats';
import AppText from '../common/AppText';
import BadgeList from '../common/BadgeList';
import DateTile from '../common/DateTile';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** `date` is the day to lead with. An event that is already running has none, and shows its icon. */
const EventRow = ({
  description: { event, parkNames, season, badges },
  date,
  onPress,
}) => (
  <Touchable onPress={onPress} style={layout.row}>
    {date ? (
      <DateTile
        date={date}
        caption={formatShortMonth(date)}
        color={eventKindStyles[event.kind].color}
      />
    ) : (
      <View style={styles.icon}>
        <Icon
          name={eventKindStyles[event.kind].icon}
          size={24}
          color={eventKindStyles[event.kind].color}
        />
      </View>
    )}
    <View style={[layout.fill, layout.tightStack]}>
      <AppText variant="label">{event.name}</AppText>
      <AppText variant="caption">{`${parkNames}\n${season}`}</AppText>
      <BadgeList badges={badges} />
    </View>
    <Icon name="chevron-forward" size={18} color={colors.textFaint} />
  </Touchable>
);

const styles = StyleSheet.create({
  icon: { width: sizes.touchTarget, alignItems: 'center' },
});

export default EventRow;
