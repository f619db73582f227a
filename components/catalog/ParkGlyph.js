import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, getResortAccent } from '../../theme';

// Line drawings in a 24-point square, by park id.
const GLYPH_PATHS = {
  'magic-kingdom':
    'M4 20V9l2.5-4L9 9v4h6V9l2.5-4L20 9v11zM12 13V7M10.5 20v-2h3v2',
  epcot: 'M12 4a8 8 0 1 0 0 16 8 8 0 0 0 0-16zM4 12h16M12 4q-6 8 0 16 6-8 0-16',
  'hollywood-studios':
    'M12 3.5l2.6 5.6 6 .7-4.4 4.1 1.2 6-5.4-3-5.4 3 1.2-6-4.4-4.1 6-.7z',
  'animal-kingdom':
    'M12 21v-9M12 17l3-3M8 16a4 4 0 0 1-1-7.8 5 5 0 0 1 10 0 4 4 0 0 1 0 7.8M8 21h8',
  'typhoon-lagoon':
    'M3 15q4 0 6-5t9-4q-4 2-2 6t5 3M3 19.5q2.25-2 4.5 0t4.5 0 4.5 0 4.5 0',
  'blizzard-beach':
    'M12 3v18M4.2 7.5l15.6 9M4.2 16.5l15.6-9M9.5 4.5L12 7l2.5-2.5M9.5 19.5L12 17l2.5 2.5',
  'universal-studios-florida':
    'M4 11h16v9H4zM4 11L3.5 7.5 18.5 4l.8 3.5zM9 6.3l1.5 3M14 5.2l1.5 3',
  'islands-of-adventure':
    'M4 20q8-5 16 0M12 17q1.5-5 0-9M12 8Q9 3 5 6M12 8q3-5 7-2M12 8q-5-1-6 4M12 8q5-1 6 4',
  'epic-universe':
    'M12 6.5a5.5 5.5 0 1 0 0 11 5.5 5.5 0 0 0 0-11zM6.5 12.5q-5 4-2.5 4.5t10-3.5 6.5-6q-1-.8-4 .8',
  'volcano-bay': 'M3 20l6.5-10h5L21 20zM12 6.5V3M8.5 7L7 5M15.5 7L17 5',
  'seaworld-orlando': 'M3 12q7-10 14 0-7 10-14 0zM17 12l4-4v8zM7.5 11.5v.1',
  aquatica:
    'M12 3q6.5 8 6.5 11.5a6.5 6.5 0 0 1-13 0Q5.5 11 12 3zM9 15q.5 2.5 3 2.5',
  'busch-gardens-tampa-bay':
    'M3 17Q6 4 9 5t5 7 7-2M9 5v15M14 12v8M19 12.5V20M3 20h18',
  'adventure-island':
    'M7 14a5 5 0 0 1 10 0M12 3.5v2M5 7l1.5 1.5M19 7l-1.5 1.5M3 18q2.25-2 4.5 0t4.5 0 4.5 0 4.5 0',
  'legoland-florida': 'M4 13h8v7H4zM12 13h8v7h-8zM8 13V5h8v8',
  'legoland-water-park':
    'M12 4a8 8 0 1 0 0 16 8 8 0 0 0 0-16zM12 9a3 3 0 1 0 0 6 3 3 0 0 0 0-6zM12 4v5M12 15v5M4 12h5M15 12h5',
  'peppa-pig-theme-park':
    'M12 3a5.5 6.5 0 1 0 0 13 5.5 6.5 0 0 0 0-13zM12 16q-2 2 0 3t-1 2.5',
};
const PLAIN_PATH = 'M7 21V4l12 4.5L7 13';

/** A park's drawing on its resort's accent. `park` is missing where the catalog has dropped it. */
const ParkGlyph = ({ park, size = 32 }) => (
  <Svg
    width={size}
    height={size}
    viewBox="-5 -5 34 34"
    aria-hidden
    style={styles.glyph}
  >
    <Circle cx={12} cy={12} r={17} fill={getResortAccent(park?.resortId)} />
    <Path
      d={GLYPH_PATHS[park?.id] ?? PLAIN_PATH}
      fill="none"
      stroke={colors.ink}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
});

export default memo(ParkGlyph);
