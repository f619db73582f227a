import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/** Puts `caption` under a row's title but outside its control, whose name then stays the title alone. */
const CaptionedRow = ({ caption, children }) => (
  <View>
    {children}
    {caption ? (
      <View style={styles.caption}>
        <AppText variant="caption">{caption}</AppText>
      </View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  caption: {
    marginTop: -10,
    marginBottom: 4,
    marginLeft: 34,
    pointerEvents: 'none',
  },
});

export default CaptionedRow;
