export const colors = {
  page: '#131313',
  ink: '#131313',
  card: '#1E1E1E',
  raised: '#2A2A2A',
  track: '#333333',
  forest: '#415D43',
  sage: '#709775',
  greenPanel: '#1B2B20',
  text: '#FFFFFF',
  textSoft: '#CCCCCC',
  textMuted: '#AAAAAA',
  textFaint: '#888888',
  lightCard: '#CCCCCC',
  lightPill: '#DDDDDD',
  lightTrack: '#AAAAAA',
  textOnLight: '#424242',
  inputBorder: '#7A7A7A',
  halloween: '#FF9440',
  halloweenPanel: '#2B1C10',
  // Gray, so that it shows on light and dark surfaces alike.
  ripple: 'rgba(128, 128, 128, 0.35)',
  backdrop: 'rgba(0, 0, 0, 0.75)',
};

export const statusColors = {
  paidBack: { onDark: '#F2B930', onLight: '#684A00' },
  quiet: { onDark: '#8FCB9B', onLight: '#1F5A30' },
  normal: { onDark: '#9CC3DD', onLight: '#24516E' },
  packed: { onDark: '#F0A0B8', onLight: '#8A2450' },
  error: { onDark: '#FF7B72', onLight: '#9E1B1B' },
  warning: { onDark: '#E6D39A', onLight: '#5C5020' },
  halloween: { onDark: colors.halloween, onLight: '#853800' },
  success: { onDark: '#8FCB9B', onLight: '#1F5A30' },
  neutral: { onDark: colors.textMuted, onLight: colors.textOnLight },
};

const RESORT_ACCENTS = {
  disney: '#C3B2F5',
  universal: '#85BDF7',
  seaworld: '#66D3C8',
  legoland: '#F5CF5F',
};

export const getResortAccent = resortId =>
  RESORT_ACCENTS[resortId] ?? statusColors.success.onDark;

export const fonts = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
};

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};

export const spacing = { tiny: 4, small: 8, gap: 12, gutter: 16, wide: 20 };

export const radii = { small: 12, medium: 16, large: 20, hero: 25, pill: 999 };

export const sizes = { touchTarget: 44, control: 50, contentMaxWidth: 640 };

export const layout = {
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
  },
  stack: { gap: spacing.gap },
  tightStack: { gap: spacing.tiny },
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
  },
};

export const inputBox = {
  minHeight: sizes.control,
  paddingHorizontal: spacing.gap,
  borderWidth: 1,
  borderColor: colors.inputBorder,
  borderRadius: radii.small,
  backgroundColor: colors.card,
};

export const eventKindStyles = {
  halloween: {
    label: 'Halloween',
    icon: 'skull-outline',
    color: colors.halloween,
  },
  food: {
    label: 'Food festival',
    icon: 'restaurant-outline',
    color: statusColors.quiet.onDark,
  },
  seasonal: {
    label: 'Seasonal',
    icon: 'sparkles-outline',
    color: statusColors.normal.onDark,
  },
  other: {
    label: 'Other event',
    icon: 'musical-notes-outline',
    color: statusColors.packed.onDark,
  },
};
