import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, layout, sizes } from '../../theme';
import { joinDetails } from '../../utils/text';
import ListRow from './ListRow';

const TRACK_COLORS = { false: colors.inputBorder, true: colors.sage };

const SwitchRow = ({ icon, label, detail, isOn, onChange }) => (
  <View style={layout.row}>
    {/* A wider target for touch; screen readers use the switch. */}
    <Pressable
      accessible={false}
      aria-hidden
      tabIndex={-1}
      onPress={() => onChange(!isOn)}
      style={styles.label}
    >
      <ListRow icon={icon} title={label} detail={detail} />
    </Pressable>
    <Switch
      aria-label={joinDetails([label, detail])}
      accessibilityLabel={joinDetails([label, detail])}
      value={isOn}
      trackColor={TRACK_COLORS}
      thumbColor={colors.text}
      activeThumbColor={colors.text}
      onValueChange={onChange}
      style={styles.control}
    />
  </View>
);

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  control: { alignSelf: 'center' },
});

export default SwitchRow;
