import { View } from 'react-native';
import { colors, layout } from '../../theme';
import { joinDetails } from '../../utils/text';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** An icon, a title with its detail, and `children` at the trailing edge. */
const ListRow = ({
  icon,
  iconColor = colors.sage,
  title,
  detail,
  onPress,
  children,
}) => {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={iconColor} />}
      <View style={layout.fill}>
        <AppText variant="label">{title}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      label={joinDetails([title, detail])}
      onPress={() => onPress()}
      style={layout.row}
    >
      {content}
      <Icon name="chevron-forward" size={18} color={colors.textFaint} />
    </Touchable>
  ) : (
    <View style={layout.row}>{content}</View>
  );
};

export default ListRow;
