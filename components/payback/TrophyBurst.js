import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { colors, radii, statusColors } from '../../theme';
import Icon from '../common/Icon';

const DURATION_MS = 1400;
const PIECE_COUNT = 26;
const PIECE_COLORS = [
  statusColors.paidBack.onDark,
  colors.sage,
  statusColors.packed.onDark,
  statusColors.normal.onDark,
];

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const distance = 56 + ((index * 7) % 4) * 8;
  return {
    x: Math.cos(angle) * distance * 1.45,
    y: Math.sin(angle) * distance,
    degrees: 200 + index * 47,
    backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
  };
});

/** With `isStill` it shows the animation's last frame. */
const TrophyBurst = ({ isStill }) => {
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0));
  const interpolate = (start, end) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] });

  useEffect(() => {
    if (!isStill) {
      Animated.timing(progress, {
        toValue: 1,
        duration: DURATION_MS,
        easing: Easing.out(Easing.exp),
        useNativeDriver: true,
      }).start();
    }
  }, [isStill, progress]);

  return (
    <View aria-hidden style={styles.stage}>
      {PIECES.map(({ x, y, degrees, backgroundColor }) => (
        <Animated.View
          key={degrees}
          style={[
            styles.piece,
            {
              backgroundColor,
              transform: [
                { translateX: interpolate(0, x) },
                { translateY: interpolate(0, y) },
                { rotate: interpolate('0deg', `${degrees}deg`) },
              ],
            },
          ]}
        />
      ))}
      <Animated.View
        style={[styles.medal, { transform: [{ scale: interpolate(0.3, 1) }] }]}
      >
        <Icon name="trophy" size={44} color={colors.ink} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { height: 176, alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
  medal: {
    padding: 20,
    borderRadius: radii.pill,
    backgroundColor: statusColors.paidBack.onDark,
  },
});

export default TrophyBurst;
