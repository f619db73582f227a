import { StyleSheet, View } from 'react-native';
import { getResortAccent, layout } from '../../theme';
import { formatCount } from '../../utils/text';
import ParkGlyph from '../catalog/ParkGlyph';
import AppText from '../common/AppText';

const ParkBar = ({ bar: { park, name, dayCount, fraction } }) => (
  <View accessible style={layout.row}>
    <ParkGlyph park={park} />
    <View style={[layout.fill, layout.tightStack]}>
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {name}
        </AppText>
        <AppText>{formatCount(dayCount, 'day')}</AppText>
      </View>
      <View
        style={[
          styles.bar,
          {
            width: `${fraction * 100}%`,
            backgroundColor: getResortAccent(park?.resortId),
          },
        ]}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  bar: { minWidth: 6, height: 6, borderRadius: 3 },
});

export default ParkBar;
