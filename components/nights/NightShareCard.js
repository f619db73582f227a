import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme';
import { sumBy } from '../../utils/collections';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ShareCardFrame from '../common/ShareCardFrame';
import HauntedSkyline from './HauntedSkyline';

const MAX_LISTED_HOUSES = 12;
const LIST_HEIGHT = 192;
const NAME_WIDTH = 262;
const LINE_SPACING = 1.3;
const CHARACTER_WIDTH = 0.53;
const FONT_SIZES = [24, 22, 20, 18, 17, 16, 15, 14, 13, 12];

const countLines = (name, fontSize) =>
  Math.ceil((name.length * CHARACTER_WIDTH * fontSize) / NAME_WIDTH);

/** The largest size at which every name fits whole, or else the smallest with one line a name. */
const fitHouseNames = houses => {
  const fontSize = FONT_SIZES.find(
    size =>
      sumBy(houses, ({ name }) => countLines(name, size)) *
        size *
        LINE_SPACING <=
      LIST_HEIGHT,
  );
  return fontSize
    ? { fontSize }
    : { fontSize: FONT_SIZES.at(-1), numberOfLines: 1 };
};

const listShownHouses = houses =>
  houses.length > MAX_LISTED_HOUSES
    ? [
        ...houses.slice(0, MAX_LISTED_HOUSES - 1),
        {
          id: 'more',
          name: `and ${houses.length - MAX_LISTED_HOUSES + 1} more`,
        },
      ]
    : houses;

/** The Night and Season images. `card` is a ShareCard. */
const NightShareCard = ({ ref, card }) => {
  const houses = listShownHouses(card.houses);
  const { fontSize, numberOfLines } = fitHouseNames(houses);
  return (
    <ShareCardFrame
      ref={ref}
      card={card}
      artwork={<HauntedSkyline />}
      panelColor={colors.halloweenPanel}
      accentColor={colors.halloween}
    >
      {houses.length === 0 && (
        <AppText
          variant="title"
          color={colors.textSoft}
          allowFontScaling={false}
        >
          {card.emptyText}
        </AppText>
      )}
      {houses.map(({ id, name, walksLabel, ratingLabel }) => (
        <View key={id} style={[styles.house, { maxHeight: 6 * fontSize }]}>
          <AppText
            variant="label"
            numberOfLines={numberOfLines}
            allowFontScaling={false}
            style={[
              layout.fill,
              { fontSize, lineHeight: fontSize * LINE_SPACING },
            ]}
          >
            {name}
          </AppText>
          <AppText variant="caption" allowFontScaling={false}>
            {walksLabel}
          </AppText>
          {ratingLabel && (
            <>
              <AppText
                variant="badge"
                color={colors.halloween}
                allowFontScaling={false}
                style={styles.rating}
              >
                {ratingLabel}
              </AppText>
              <Icon name="skull" size={13} color={colors.halloween} />
            </>
          )}
        </View>
      ))}
    </ShareCardFrame>
  );
};

const styles = StyleSheet.create({
  house: { flexGrow: 0.08, flexDirection: 'row', alignItems: 'center', gap: 3 },
  rating: { marginLeft: 3, fontSize: 14 },
});

export default NightShareCard;
