import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';
import RingTrack from './RingTrack';

const SIZE = 52;

const SmallRing = ({ percent }) => (
  <View aria-hidden style={styles.ring}>
    <RingTrack size={SIZE} percent={percent} />
    <AppText
      variant="badge"
      allowFontScaling={false}
    >{`${Math.min(percent, 999)}%`}</AppText>
  </View>
);

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default SmallRing;
