import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme';
import Card from './Card';

const MIN_GRID_WIDTH = 7 * sizes.touchTarget;

/** The card around a month. On a narrow phone it extends into the gutters, so that each day stays 44 points wide. */
const MonthFrame = ({ children }) => {
  const { width } = useWindowDimensions();
  const marginHorizontal = Math.min(
    (width - MIN_GRID_WIDTH) / 2 - spacing.gutter,
    0,
  );
  return <Card style={[styles.card, { marginHorizontal }]}>{children}</Card>;
};

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 0,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.gap,
    gap: spacing.small,
    overflow: 'hidden',
  },
});

export default MonthFrame;
