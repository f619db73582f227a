import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row that unfolds its children. `isForcedOpen` keeps an error inside it in view. */
const Disclosure = ({
  label,
  detail,
  isInitiallyOpen = false,
  isForcedOpen,
  children,
}) => {
  const [isToggledOpen, setIsToggledOpen] = useState(isInitiallyOpen);
  if (isForcedOpen && !isToggledOpen) {
    setIsToggledOpen(true);
  }
  return (
    <View style={styles.box}>
      <Touchable
        aria-expanded={isToggledOpen}
        onPress={() => setIsToggledOpen(!isToggledOpen)}
        style={[layout.row, styles.summary]}
      >
        <View style={layout.fill}>
          <AppText variant="label">{label}</AppText>
          {detail ? <AppText variant="caption">{detail}</AppText> : null}
        </View>
        <Icon
          name={isToggledOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          color={colors.textMuted}
        />
      </Touchable>
      {isToggledOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { borderRadius: radii.small, backgroundColor: colors.card },
  summary: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.small,
  },
  content: { gap: spacing.gap, padding: spacing.gap, paddingTop: spacing.tiny },
});

export default Disclosure;
