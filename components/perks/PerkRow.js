import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import BadgeList from '../common/BadgeList';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';

const PerkRow = ({
  row: { perk, icon, usesLabel, detail, isAvailable, isMutable, isMuted },
  onUse,
  onEdit,
  onMutedChange,
}) => (
  <View style={styles.row}>
    <Touchable
      label={joinDetails([perk.title, detail, usesLabel, isMuted && 'Muted'])}
      onPress={onUse}
      style={[layout.row, layout.fill]}
    >
      <Icon name={icon} size={22} color={colors.sage} />
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="label">{perk.title}</AppText>
        <AppText variant="caption">
          {joinDetails([detail, !isMutable && usesLabel])}
        </AppText>
        {isMutable && (
          <BadgeList
            badges={[
              { label: usesLabel, tone: isAvailable ? 'success' : 'neutral' },
              ...(isMuted ? [{ label: 'Muted' }] : []),
            ]}
          />
        )}
      </View>
    </Touchable>
    {perk.category === 'own' && (
      <IconButton
        label={`Edit ${perk.title}`}
        icon="create-outline"
        size={20}
        color={colors.textMuted}
        onPress={onEdit}
      />
    )}
    {isMutable && (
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});

export default PerkRow;
