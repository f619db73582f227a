import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../../theme';
import { formatLongDate } from '../../utils/dateFormats';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import HauntedSkyline from './HauntedSkyline';

// Exported at three pixels a point: 1080 × 1350.
export const NIGHT_CARD_SIZE = { width: 360, height: 450 };

const MAX_LISTED_HOUSES = 12;
const MAX_HOUSES_AT_FULL_SIZE = 6;

// The image has a fixed size, so its text ignores the system's text size.
const renderText = (text, textProps) => (
  <AppText allowFontScaling={false} {...textProps}>
    {text}
  </AppText>
);

const renderFigure = (value, label) => (
  <View>
    {renderText(value, { variant: 'title', color: colors.halloween })}
    {renderText(label, { variant: 'caption' })}
  </View>
);

/** The shareable image of a night. `houses` are the stamped ones. */
const NightCard = ({ ref, eventName, date, houses, averageLabel }) => {
  const listedHouses =
    houses.length > MAX_LISTED_HOUSES
      ? houses.slice(0, MAX_LISTED_HOUSES - 1)
      : houses;
  const isCompact = houses.length > MAX_HOUSES_AT_FULL_SIZE;
  const nameProps = {
    variant: 'label',
    numberOfLines: isCompact ? 1 : 2,
    style: [styles.houseName, isCompact && styles.compactText],
  };
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View style={styles.sky}>
        <HauntedSkyline />
      </View>
      <View style={styles.body}>
        <View>
          {renderText(eventName, {
            variant: eventName.length > 30 ? 'cardTitle' : 'heading',
            numberOfLines: 2,
          })}
          {renderText(formatLongDate(date), { color: colors.halloween })}
        </View>
        <View style={[styles.houses, !isCompact && styles.spaciousHouses]}>
          {houses.length === 0 &&
            renderText(
              'No houses tonight. Just the fog, the scare zones and me.',
              { variant: 'input', color: colors.textSoft },
            )}
          {listedHouses.map(({ id, name, stamp }) => (
            <View key={id} style={styles.house}>
              {renderText(name, nameProps)}
              {stamp.rating &&
                renderText(stamp.rating, {
                  variant: 'badge',
                  color: colors.halloween,
                  style: isCompact && styles.compactText,
                })}
              <Icon
                name={stamp.rating ? 'skull' : 'checkmark'}
                size={isCompact ? 10 : 14}
                color={colors.halloween}
              />
            </View>
          ))}
          {houses.length > listedHouses.length &&
            renderText(`and ${houses.length - listedHouses.length} more`, {
              style: styles.compactText,
            })}
        </View>
        <View style={[layout.row, styles.footer]}>
          {renderFigure(
            houses.length,
            houses.length === 1 ? 'house walked' : 'houses walked',
          )}
          {renderFigure(averageLabel, 'average rating')}
          {renderText('Gateworth', {
            variant: 'cardTitle',
            color: colors.sage,
            style: styles.brand,
          })}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    ...NIGHT_CARD_SIZE,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  sky: { height: 120, backgroundColor: colors.halloweenPanel },
  body: {
    flex: 1,
    paddingHorizontal: spacing.wide,
    paddingBottom: spacing.gutter,
  },
  houses: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  spaciousHouses: { gap: 6 },
  house: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  houseName: { flex: 1 },
  compactText: { fontSize: 10.5, lineHeight: 16 },
  footer: {
    alignItems: 'flex-end',
    gap: spacing.wide,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  brand: { flex: 1, textAlign: 'right' },
});

export default NightCard;
