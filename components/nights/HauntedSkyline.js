import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, statusColors } from '../../theme';

const BAT_PATH =
  'M0 0q5-6 11-2l2-3 1 3 1-3 2 3q6-4 11 2q-5-1-7 3q-4-2-7 3q-3-5-7-3q-2-4-7-3z';
const WINDOWS = [
  [254, 78],
  [277, 50],
  [277, 76],
  [301, 82],
];

/** A house on a hill under the moon. It fills its parent, anchored at the bottom right. */
const HauntedSkyline = () => (
  <Svg
    width="100%"
    height="100%"
    viewBox="0 0 360 120"
    preserveAspectRatio="xMaxYMax slice"
    aria-hidden
  >
    <Circle cx={286} cy={60} r={56} fill={colors.halloween} opacity={0.15} />
    <Circle cx={286} cy={60} r={44} fill={colors.halloween} />
    <G fill={colors.halloween} opacity={0.7}>
      <Path d={BAT_PATH} transform="translate(206 26) rotate(-12)" />
      <Path d={BAT_PATH} transform="translate(190 56) scale(0.7) rotate(10)" />
    </G>
    <G fill={colors.page}>
      <Path d="M0 120v-14q70-14 150-3t130-7q44-6 80 6v18z" />
      <Path d="M246 104V72h-5l17-20 11 13V44h-5l16-30 16 30h-5v26l13-13 17 19h-5v28z" />
      <Path d="M214 108V96a7 7 0 0 1 14 0v12zM196 108V98h-5v-4h5v-5h4v5h5v4h-5v10z" />
    </G>
    <Path
      d="M342 104V76l-13-13m13 21 15-15 1-10m-16 17 3-20"
      stroke={colors.page}
      strokeWidth={4}
      strokeLinecap="round"
      fill="none"
    />
    {WINDOWS.map(([x, y]) => (
      <Rect
        key={`${x} ${y}`}
        x={x}
        y={y}
        width={6}
        height={10}
        rx={3}
        fill={statusColors.paidBack.onDark}
      />
    ))}
  </Svg>
);

export default HauntedSkyline;
