import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { joinDetails } from '../../utils/text';
import ListRow from './ListRow';
import Touchable from './Touchable';

/** The whole row is the switch, which gives it a full-size target and one name. */
const SwitchRow = ({ icon, label, detail, isOn, onChange }) => (
  <Touchable
    role="switch"
    label={joinDetails([label, detail])}
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    style={styles.row}
  >
    <ListRow icon={icon} title={label} detail={detail}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.sage },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});

export default SwitchRow;
