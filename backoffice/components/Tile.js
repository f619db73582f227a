import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import { colors, radii, spacing } from '../../theme';

const Tile = ({
  title,
  detail,
  icon,
  iconColor = colors.sage,
  color,
  onPress,
}) => (
  <Card
    label={`${title}, ${detail}`}
    color={color}
    onPress={onPress}
    style={styles.tile}
  >
    <Icon name={icon} size={26} color={iconColor} />
    <View>
      <AppText variant="cardTitle" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" isCentered>
        {detail}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.hero,
  },
});

export default Tile;
