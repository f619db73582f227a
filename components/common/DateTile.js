import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatShortWeekday, getDayOfMonth } from '../../utils/dateFormats';
import AppText from './AppText';

const DateTile = ({
  date,
  caption = formatShortWeekday(date),
  color = colors.text,
}) => (
  <View aria-hidden style={styles.tile}>
    <AppText variant="caption" maxFontSizeMultiplier={1.3}>
      {caption}
    </AppText>
    <AppText variant="cardTitle" color={color} maxFontSizeMultiplier={1.3}>
      {getDayOfMonth(date)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.tiny,
    borderRadius: radii.small,
    backgroundColor: colors.raised,
  },
});

export default DateTile;
