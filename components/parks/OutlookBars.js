import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CROWD_WORDS } from '../../functions/contract/catalogSchemas';
import { colors, statusColors } from '../../theme';

const BAR_HEIGHTS = [5, 8, 11];

/** One bar for quiet, two for normal and three for packed, so that color is not the only cue. */
const OutlookBars = ({ outlook, isOnLight }) => {
  const filledColor = statusColors[outlook][isOnLight ? 'onLight' : 'onDark'];
  const emptyColor = isOnLight ? colors.lightTrack : colors.track;
  return (
    <View aria-hidden style={styles.row}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            {
              height,
              backgroundColor:
                index <= CROWD_WORDS.indexOf(outlook)
                  ? filledColor
                  : emptyColor,
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { width: 4, borderRadius: 1 },
});

export default memo(OutlookBars);
