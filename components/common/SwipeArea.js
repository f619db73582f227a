import { useState } from 'react';
import { Animated, PanResponder, StyleSheet } from 'react-native';
import { useStableCallback } from '../../utils/useStableCallback';

const START_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const DRAG_DAMPING = 0.4;

const isHorizontalDrag = (_event, { dx, dy }) =>
  Math.abs(dx) > START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy);

/** Calls `onSwipe(1)` for a swipe to the left, and `onSwipe(-1)` for one to the right. */
const SwipeArea = ({ onSwipe, style, children }) => {
  const [translateX] = useState(() => new Animated.Value(0));
  // A new responder in the middle of a gesture would lose its distance.
  const handleSwipe = useStableCallback(onSwipe);

  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: isHorizontalDrag,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dx }) =>
        translateX.setValue(dx * DRAG_DAMPING),
      onPanResponderTerminate: () => translateX.setValue(0),
      onPanResponderRelease: (_event, { dx }) => {
        translateX.setValue(0);
        if (Math.abs(dx) > SWIPE_DISTANCE) {
          handleSwipe(-Math.sign(dx));
        }
      },
    }),
  );

  return (
    <Animated.View
      {...responder.panHandlers}
      style={[styles.area, style, { transform: [{ translateX }] }]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  area: { userSelect: 'none' },
});

export default SwipeArea;
