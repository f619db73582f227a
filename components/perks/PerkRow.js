import { View } from 'react-native';
import { colors, layout } from '../../theme';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import BadgeList from '../common/BadgeList';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';

const CATEGORY_ICONS = {
  parking: 'car-outline',
  dining: 'restaurant-outline',
  merch: 'bag-handle-outline',
  guest: 'people-outline',
  monthly: 'gift-outline',
  offer: 'pricetag-outline',
  other: 'star-outline',
};

const PerkRow = ({
  row: { perk, usesLabel, detail, isAvailable, canExpire, isMuted },
  onUse,
  onMutedChange,
}) => (
  <View style={layout.row}>
    <Touchable
      label={joinDetails([perk.title, detail, usesLabel, isMuted && 'Muted'])}
      onPress={onUse}
      style={[layout.row, layout.fill]}
    >
      <Icon
        name={CATEGORY_ICONS[perk.category]}
        size={22}
        color={colors.sage}
      />
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="label">{perk.title}</AppText>
        <AppText variant="caption">
          {joinDetails([detail, !canExpire && usesLabel])}
        </AppText>
        {canExpire && (
          <BadgeList
            badges={[
              { label: usesLabel, tone: isAvailable ? 'success' : 'neutral' },
              ...(isMuted ? [{ label: 'Muted' }] : []),
            ]}
          />
        )}
      </View>
    </Touchable>
    {canExpire && (
      <IconButton
        label={`${isMuted ? 'Unmute' : 'Mute'} ${perk.title}`}
        icon={isMuted ? 'notifications-off-outline' : 'notifications-outline'}
        size={20}
        color={colors.textMuted}
        onPress={() => onMutedChange(!isMuted)}
      />
    )}
  </View>
);

export default PerkRow;
