import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import AppText from './AppText';

// Exported at three pixels a point: 1080 × 1350.
export const SHARE_CARD_SIZE = { width: 360, height: 450 };

const LONG_TITLE_LENGTH = 30;
const LONG_HEADLINE_LENGTH = 9;

/** The frame of every shared image. Its size is fixed, so its text ignores the system's text size. */
const ShareCardFrame = ({
  ref,
  card,
  artwork,
  panelColor,
  accentColor,
  children,
}) => (
  <View ref={ref} collapsable={false} style={styles.card}>
    <View style={[styles.banner, { backgroundColor: panelColor }]}>
      <View style={StyleSheet.absoluteFill}>{artwork}</View>
      <AppText
        variant="hero"
        allowFontScaling={false}
        style={
          card.headline.length <= LONG_HEADLINE_LENGTH && styles.largeHeadline
        }
      >
        {card.headline}
      </AppText>
      <AppText variant="label" color={accentColor} allowFontScaling={false}>
        {card.subheadline}
      </AppText>
    </View>
    <View style={styles.body}>
      <AppText
        variant={
          card.title.length > LONG_TITLE_LENGTH ? 'cardTitle' : 'heading'
        }
        numberOfLines={2}
        allowFontScaling={false}
      >
        {card.title}
      </AppText>
      <AppText numberOfLines={1} allowFontScaling={false}>
        {card.subtitle}
      </AppText>
      <View style={styles.content}>{children}</View>
      <View style={styles.footer}>
        {card.figures.map(({ value, label }) => (
          <View key={label}>
            <AppText
              variant="heading"
              color={accentColor}
              allowFontScaling={false}
            >
              {value}
            </AppText>
            <AppText variant="caption" allowFontScaling={false}>
              {label}
            </AppText>
          </View>
        ))}
        <AppText
          variant="badge"
          color={colors.sage}
          allowFontScaling={false}
          style={styles.brand}
        >
          Gateworth
        </AppText>
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: {
    ...SHARE_CARD_SIZE,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  banner: {
    height: 112,
    paddingHorizontal: spacing.wide,
    paddingTop: spacing.gap,
  },
  largeHeadline: { fontSize: 36, lineHeight: 42 },
  body: {
    flex: 1,
    paddingHorizontal: spacing.wide,
    paddingBottom: spacing.gap,
  },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.gutter,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  brand: { flexGrow: 1, textAlign: 'right' },
});

export default ShareCardFrame;
