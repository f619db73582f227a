import { View } from 'react-native';
import { colors } from '../../theme';
import AppText from '../common/AppText';
import BadgeList from '../common/BadgeList';
import Touchable from '../common/Touchable';
import ParkDaySummary from './ParkDaySummary';

/** One resort's parks on one date, under what is true of them all. */
const ParkGroup = ({
  group: { resortName, sharedBadges, rows },
  hasTitle,
  isOnLight,
  onOpenPark,
}) => (
  <>
    {hasTitle && (
      <AppText
        variant="label"
        color={isOnLight ? colors.textOnLight : colors.textMuted}
      >
        {resortName}
      </AppText>
    )}
    <BadgeList badges={sharedBadges} isOnLight={isOnLight} />
    {rows.map(row =>
      onOpenPark ? (
        <Touchable key={row.park.id} onPress={() => onOpenPark(row.park.id)}>
          <ParkDaySummary row={row} isOnLight={isOnLight} />
        </Touchable>
      ) : (
        <View key={row.park.id} accessible>
          <ParkDaySummary row={row} isOnLight={isOnLight} />
        </View>
      ),
    )}
  </>
);

export default ParkGroup;
