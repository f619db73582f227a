import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, spacing } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

const ScreenHeader = ({ title, onBack, columnStyle, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.band,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View
        style={[
          layout.column,
          columnStyle,
          styles.row,
          onBack && styles.withBack,
        ]}
      >
        {onBack && (
          <IconButton label="Back" icon="chevron-back" onPress={onBack} />
        )}
        <AppText
          variant="heading"
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={layout.fill}
        >
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    backgroundColor: colors.forest,
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
  },
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    padding: spacing.small,
    paddingLeft: spacing.gutter,
  },
  withBack: { paddingLeft: spacing.tiny },
});

export default ScreenHeader;
