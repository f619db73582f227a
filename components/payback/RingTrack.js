import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, statusColors } from '../../theme';

const RADIUS = 46;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 8 };

/** The ring itself, behind its parent's content. */
const RingTrack = ({ size, percent }) => (
  <Svg
    width={size}
    height={size}
    viewBox="0 0 100 100"
    style={StyleSheet.absoluteFill}
  >
    <Circle {...CIRCLE} stroke={colors.track} />
    {percent > 0 && (
      <Circle
        {...CIRCLE}
        stroke={percent >= 100 ? statusColors.paidBack.onDark : colors.sage}
        strokeLinecap="round"
        strokeDasharray={[
          (CIRCUMFERENCE * Math.min(percent, 100)) / 100,
          CIRCUMFERENCE,
        ]}
        transform="rotate(-90 50 50)"
      />
    )}
  </Svg>
);

export default RingTrack;
