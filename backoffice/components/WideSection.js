import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';

/** With a `width`, extends past the page's column on both sides. */
const WideSection = ({ width = '100%', children }) => (
  <View style={[layout.stack, styles.section, { width }]}>{children}</View>
);

const styles = StyleSheet.create({
  section: { flexGrow: 1, alignSelf: 'center' },
});

export default WideSection;
