import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

const MAX_WIDTH = 1440;
// Leaves room for a scroll bar beside the gutter.
const SIDE_MARGIN = spacing.gutter + spacing.small;

/** Extends past the page's column on both sides, to use a desktop's width. */
const WideSection = ({ maxWidth = MAX_WIDTH, children }) => {
  const width = Math.min(
    useWindowDimensions().width - 2 * SIDE_MARGIN,
    maxWidth,
  );
  return <View style={[styles.section, { width }]}>{children}</View>;
};

const styles = StyleSheet.create({
  section: { alignSelf: 'center', gap: spacing.small },
});

export default WideSection;
