import { View } from 'react-native';
import { colors, eventKindStyles, layout } from '../theme';
import { formatShortMonth } from '../utils/dateFormats';
import AppText from './AppText';
import BadgeList from './BadgeList';
import DateTile from './DateTile';
import Icon from './Icon';
import Touchable from './Touchable';

/** `date` is the event's next day within the list's range. */
const EventRow = ({
  description: { event, parkNames, season, badges },
  date,
  onPress,
}) => (
  <Touchable onPress={onPress} style={layout.row}>
    <DateTile
      date={date}
      caption={formatShortMonth(date)}
      color={eventKindStyles[event.kind].color}
    />
    <View style={[layout.fill, layout.tightStack]}>
      <AppText variant="label">{event.name}</AppText>
      <AppText variant="caption">{`${parkNames}\n${season}`}</AppText>
      <BadgeList badges={badges} />
    </View>
    <Icon name="chevron-forward" size={18} color={colors.textFaint} />
  </Touchable>
);

export default EventRow;
