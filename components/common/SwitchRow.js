import { useState } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, layout, sizes } from '../../theme';
import { joinDetails } from '../../utils/text';
import ListRow from './ListRow';

const TRACK_COLORS = { false: colors.inputBorder, true: colors.sage };

/** Where `onChange` returns a promise, the new value is shown until it resolves. */
const SwitchRow = ({ icon, label, detail, isOn, onChange }) => {
  // The native switch has already moved, and React Native moves it back unless `value` follows.
  const [pendingValue, setPendingValue] = useState(null);
  const value = pendingValue ?? isOn;

  const changeValue = async newValue => {
    const changePromise = onChange(newValue);
    if (changePromise) {
      setPendingValue(newValue);
      await changePromise;
      setPendingValue(null);
    }
  };

  return (
    <View style={layout.row}>
      {/* A wider target for touch; screen readers use the switch. */}
      <Pressable
        accessible={false}
        aria-hidden
        tabIndex={-1}
        onPress={() => changeValue(!value)}
        style={styles.label}
      >
        <ListRow icon={icon} title={label} detail={detail} />
      </Pressable>
      <Switch
        aria-label={joinDetails([label, detail])}
        accessibilityLabel={joinDetails([label, detail])}
        value={value}
        trackColor={TRACK_COLORS}
        thumbColor={colors.text}
        activeThumbColor={colors.text}
        onValueChange={changeValue}
        style={styles.control}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  control: { alignSelf: 'center' },
});

export default SwitchRow;
