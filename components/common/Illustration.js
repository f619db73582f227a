import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, statusColors } from '../../theme';

const GOLD = statusColors.paidBack.onDark;
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const TICKET_PATH =
  'M8 0h104a8 8 0 0 1 8 8v16a10 10 0 0 0 0 20v16a8 8 0 0 1-8 8H8a8 8 0 0 1-8-8V44a10 10 0 0 0 0-20V8a8 8 0 0 1 8-8z';
const SPARKLE_PATH = 'M0-9q1 8 9 9q-8 1-9 9q-1-8-9-9q8-1 9-9z';

const SCENES = {
  payback: (
    <>
      <Circle
        cx={100}
        cy={100}
        r={74}
        {...LINE}
        stroke={colors.track}
        strokeWidth={10}
      />
      <Path
        d="M100 26a74 74 0 1 1-70.4 51.1"
        {...LINE}
        stroke={colors.sage}
        strokeWidth={10}
      />
      <Path
        d="M62 138V92h16v6q22-24 44 0v-6h16v46h-22v-14a16 16 0 0 0-32 0v14z"
        fill={colors.lightPill}
      />
      <Path d="M58 92l12-22 12 22zM118 92l12-22 12 22z" fill={colors.sage} />
      <Path
        d="M100 87V56"
        {...LINE}
        stroke={colors.lightPill}
        strokeWidth={3}
      />
      <Path d="M101 55l19 7-19 8z" fill={GOLD} />
    </>
  ),
  perks: (
    <>
      <Path
        d={TICKET_PATH}
        fill={colors.forest}
        transform="translate(30 72) rotate(-18)"
      />
      <G transform="translate(46 72) rotate(6)">
        <Path d={TICKET_PATH} fill={colors.lightPill} />
        <Path
          d="M86 8v52"
          {...LINE}
          stroke={colors.forest}
          strokeWidth={2}
          strokeDasharray={[3, 6]}
        />
        <Path
          d="M60 20L36 48"
          {...LINE}
          stroke={colors.forest}
          strokeWidth={5}
        />
        <Circle cx={37} cy={23} r={6} fill={colors.forest} />
        <Circle cx={59} cy={45} r={6} fill={colors.forest} />
      </G>
    </>
  ),
  privacy: (
    <>
      <Rect
        x={62}
        y={34}
        width={76}
        height={132}
        rx={14}
        fill={colors.forest}
        stroke={colors.sage}
        strokeWidth={4}
      />
      <Path
        d="M88 94V84a12 12 0 0 1 24 0v10M90 154h20"
        {...LINE}
        stroke={colors.lightPill}
        strokeWidth={5}
      />
      <Rect x={79} y={92} width={42} height={34} rx={8} fill={GOLD} />
      <Path d="M100 104v10" {...LINE} stroke={colors.ink} strokeWidth={6} />
    </>
  ),
  location: (
    <>
      <Path
        d="M44 144a56 16 0 1 0 112 0a56 16 0 1 0-112 0z"
        fill={colors.forest}
      />
      <Path
        d="M100 146q-38-42-38-68a38 38 0 0 1 76 0q0 26-38 68z"
        fill={colors.sage}
      />
      <Circle cx={100} cy={78} r={20} fill={colors.lightPill} />
      <Path
        d="M91 78l7 7 12-14"
        {...LINE}
        stroke={colors.forest}
        strokeWidth={5}
      />
    </>
  ),
};

/** `scene` is 'payback', 'perks', 'privacy' or 'location'. */
const Illustration = ({ scene, size = 200 }) => (
  <View aria-hidden style={styles.frame}>
    <Svg width={size} height={size} viewBox="0 0 200 200">
      <Circle cx={100} cy={100} r={96} fill={colors.greenPanel} />
      {SCENES[scene]}
      <Path
        d={SPARKLE_PATH}
        fill={GOLD}
        transform="translate(176 26) scale(1.3)"
      />
      <Path d={SPARKLE_PATH} fill={colors.sage} transform="translate(18 170)" />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
});

export default Illustration;
