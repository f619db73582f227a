import { StyleSheet, View } from 'react-native';
import { colors, statusColors } from '../../theme';
import AppText from '../common/AppText';

/** The initials of those who are blocked on a day that others can go. */
const BlockoutTag = ({ text }) => (
  <View style={styles.tag}>
    <AppText
      variant="badge"
      color={colors.ink}
      allowFontScaling={false}
      style={styles.text}
    >
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    minWidth: 13,
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: 4,
    backgroundColor: statusColors.error.onDark,
  },
  text: { fontSize: 10, lineHeight: 13 },
});

export default BlockoutTag;
