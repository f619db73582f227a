import { View } from 'react-native';
import { colors, layout, statusColors } from '../../theme';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** The catalog's age, and the reminder that its data is illustrative. */
const CatalogNote = ({ status: { ageLabel, hasFailed } }) => {
  const color = hasFailed ? statusColors.warning.onDark : colors.textMuted;
  return (
    <View accessible style={layout.row}>
      <Icon
        name={
          hasFailed ? 'cloud-offline-outline' : 'information-circle-outline'
        }
        size={18}
        color={color}
      />
      <View style={layout.fill}>
        <AppText variant="badge" color={color}>
          {joinDetails([
            hasFailed && 'Offline',
            ageLabel && `Updated ${ageLabel}`,
          ])}
        </AppText>
        <AppText variant="caption">
          Crowds, hours, blockouts and perks are illustrative. Check with the
          park before you go.
        </AppText>
      </View>
    </View>
  );
};

export default CatalogNote;
