import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, statusColors } from '../../theme';

const GOLD = statusColors.paidBack.onDark;
const WHEEL = { x: 304, y: 54, radius: 36 };
const CABINS = Array.from({ length: 8 }, (_, index) => ({
  x: WHEEL.x + WHEEL.radius * Math.cos((index * Math.PI) / 4),
  y: WHEEL.y + WHEEL.radius * Math.sin((index * Math.PI) / 4),
}));

/** A wheel and a coaster on a hill. It fills its parent, anchored at the bottom right. */
const FairgroundSkyline = () => (
  <Svg
    width="100%"
    height="100%"
    viewBox="0 0 360 120"
    preserveAspectRatio="xMaxYMax slice"
    aria-hidden
  >
    <G fill="none" stroke={colors.sage} strokeWidth={2} strokeLinecap="round">
      <Circle cx={WHEEL.x} cy={WHEEL.y} r={WHEEL.radius} />
      <Path
        d={CABINS.map(({ x, y }) => `M${WHEEL.x} ${WHEEL.y}L${x} ${y}`).join(
          '',
        )}
        strokeWidth={1}
      />
      <Path d="M286 112l18-58 18 58" strokeWidth={3} />
      <Path
        d="M170 110q22 0 34-26t26-6 34 28M206 82v28M218 71v40M230 78v32M243 96v14"
        stroke={colors.forest}
        strokeWidth={3}
      />
      <Path
        d="M236 26v-7m0 21v-7m4-3.5h7m-22 0h7m7-3l4-4m-14 14l4-4m6 0l4 4m-14-14l4 4"
        stroke={GOLD}
        strokeWidth={1.5}
      />
    </G>
    {CABINS.map(({ x, y }, index) => (
      <Circle key={index} cx={x} cy={y} r={4.5} fill={GOLD} />
    ))}
    <Path d="M0 121v-11q80-12 170-3t190-5v19z" fill={colors.page} />
  </Svg>
);

export default FairgroundSkyline;
