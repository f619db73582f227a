import { useContext, useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  inputBox,
  sizes,
  spacing,
  statusColors,
  typography,
} from '../../theme';
import AppText from './AppText';
import Field from './Field';
import { FormContext } from './FormContext';
import { useRegisteredRef } from './useRegisteredRef';

const ANDROID_FOCUS_DELAY_MS = 200;
// Android draws selectionColor opaque, so it keeps its theme's translucent highlight.
const SELECTION_COLOR = Platform.select({ ios: colors.sage });

const TextField = ({
  label,
  hint,
  error,
  prefix,
  autoFocus,
  onChange,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const form = useContext(FormContext);
  const inputRef = useRegisteredRef(form?.inputs);
  // An iOS number pad has no return key. React Native adds a bar with this key's name.
  const isIosNumberPad =
    Platform.OS === 'ios' &&
    ['decimal', 'numeric'].includes(inputProps.inputMode);
  const returnKeyType =
    inputProps.returnKeyType ?? (form && !isIosNumberPad ? 'next' : 'done');

  // Android shows no keyboard for an input that is focused before its dialog's window is.
  const isFocusDelayed = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!isFocusDelayed) {
      return undefined;
    }
    const timer = setTimeout(
      () => inputRef.current.focus(),
      ANDROID_FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [inputRef, isFocusDelayed]);

  const leaveInput = () => {
    const nextInput =
      returnKeyType === 'next' && form.findNextInput(inputRef.current);
    if (nextInput) {
      nextInput.focus();
    } else {
      Keyboard.dismiss();
    }
  };

  // iOS reveals a focused input by scrolling the innermost scroll view, which must be the form.
  const lineModeProps = inputProps.multiline
    ? { scrollEnabled: false }
    : { returnKeyType, submitBehavior: 'submit', onSubmitEditing: leaveInput };

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {prefix && (
          <AppText variant="input" color={colors.textMuted} aria-hidden>
            {prefix}
          </AppText>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && !isFocusDelayed}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textFaint}
          selectionColor={SELECTION_COLOR}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...lineModeProps}
          {...inputProps}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: {
    ...inputBox,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: statusColors.error.onDark },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 84,
    paddingVertical: spacing.gap,
    textAlignVertical: 'top',
  },
});

export default TextField;
