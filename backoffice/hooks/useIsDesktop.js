import { useWindowDimensions } from 'react-native';

const MIN_DESKTOP_WIDTH = 960;

/** A wide window with a mouse, where controls can be smaller than a touch target. */
export const useIsDesktop = () =>
  useWindowDimensions().width >= MIN_DESKTOP_WIDTH &&
  !matchMedia('(pointer: coarse)').matches;
