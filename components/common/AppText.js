import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../theme';

const DEFAULT_COLORS = { body: colors.textSoft, caption: colors.textMuted };

const AppText = ({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? colors.text,
  isCentered,
  style,
  ...textProps
}) => (
  <Text
    style={[styles[variant], { color }, isCentered && styles.centered, style]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
});

export default AppText;
