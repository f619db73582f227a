import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';
import {
  fromLocalDate,
  MAX_DATE,
  MIN_DATE,
  toLocalNoon,
} from '../functions/contract/calendarDates';
import { colors, inputBox, layout, typography } from '../theme';
import { formatDate, formatLongDate } from '../utils/dateFormats';

/**
 * `value` is `YYYY-MM-DD`. A press opens the system dialog on Android, and
 * toggles an inline calendar on iOS.
 */
const DateInput = ({ label, value, onChange }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isInline = Platform.OS === 'ios';

  const pickerProps = {
    mode: 'date',
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(MIN_DATE),
    maximumDate: toLocalNoon(MAX_DATE),
    onValueChange: (_event, localDate) => onChange(fromLocalDate(localDate)),
  };

  const handlePress = () => {
    Keyboard.dismiss();
    if (isInline) {
      setIsExpanded(!isExpanded);
    } else {
      DateTimePickerAndroid.open(pickerProps);
    }
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={formatLongDate(value)}
        aria-expanded={isInline ? isExpanded : undefined}
        onPress={handlePress}
        style={({ pressed }) => [
          inputBox,
          layout.row,
          pressed && styles.pressed,
        ]}
      >
        <Text style={styles.value}>{formatDate(value)}</Text>
        <Ionicons
          name={isExpanded ? 'chevron-up' : 'calendar-outline'}
          size={20}
          color={colors.text}
          aria-hidden
        />
      </Pressable>
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          display="inline"
          themeVariant="dark"
          accentColor={colors.sage}
          style={styles.calendar}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.track },
  value: { ...typography.input, flex: 1, color: colors.text },
  calendar: { alignSelf: 'center', maxWidth: '100%' },
});

export default DateInput;
