import { StyleSheet } from 'react-native';
import { colors, statusColors } from '../../theme';
import AppText from '../common/AppText';

/** `blockoutExtent` is 'all', 'some' or null. */
const DayNumber = ({ day, blockoutExtent }) => (
  <AppText
    variant="label"
    color={blockoutExtent ? statusColors.error.onDark : colors.text}
    maxFontSizeMultiplier={1.5}
    style={[
      blockoutExtent === 'all' && styles.struck,
      blockoutExtent === 'some' && styles.underlined,
    ]}
  >
    {day}
  </AppText>
);

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  underlined: { textDecorationLine: 'underline' },
});

export default DayNumber;
