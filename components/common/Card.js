import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import Touchable from './Touchable';

/** With `onPress` the whole card is one button, named by `label` or by its content. */
const Card = ({ color = colors.card, label, onPress, style, children }) => {
  const cardStyle = [styles.card, { backgroundColor: color }, style];
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.gutter,
    gap: spacing.gap,
    borderRadius: radii.medium,
  },
});

export default Card;
