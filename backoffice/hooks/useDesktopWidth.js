import { useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';
import { useIsDesktop } from './useIsDesktop';

const MAX_WIDTH = 1320;
// Leaves room for a scroll bar beside the gutter.
const SIDE_MARGIN = spacing.gutter + spacing.small;

/** The width of a table or a year's calendar on a desktop. Undefined elsewhere. */
export const useDesktopWidth = () => {
  const { width } = useWindowDimensions();
  const isDesktop = useIsDesktop();
  return isDesktop ? Math.min(width - 2 * SIDE_MARGIN, MAX_WIDTH) : undefined;
};
