import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

export const FADE_DURATION_MS = 150;

/** Fades in when mounted, and out once `isVisible` is false. */
const FadeView = ({ isVisible, durationMs, style, ...viewProps }) => {
  const [opacity] = useState(() => new Animated.Value(durationMs > 0 ? 0 : 1));

  useEffect(() => {
    const toValue = isVisible ? 1 : 0;
    if (durationMs === 0) {
      opacity.setValue(toValue);
    } else {
      Animated.timing(opacity, {
        toValue,
        duration: durationMs,
        useNativeDriver: true,
      }).start();
    }
  }, [durationMs, isVisible, opacity]);

  return <Animated.View style={[style, { opacity }]} {...viewProps} />;
};

export default FadeView;
