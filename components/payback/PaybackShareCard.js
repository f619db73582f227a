import { StyleSheet, View } from 'react-native';
import { colors, spacing, statusColors } from '../../theme';
import ParkGlyph from '../catalog/ParkGlyph';
import AppText from '../common/AppText';
import ShareCardFrame from '../common/ShareCardFrame';
import FairgroundSkyline from './FairgroundSkyline';
import YearGrid from './YearGrid';

const GOLD = statusColors.paidBack.onDark;
const MAX_GRID_HEIGHT = 143;
const MAX_GRID_ROW_HEIGHT = 16;
const MAX_STATEMENT_SIZE = 84;
// The statement's font size times its length, at which it spans the card.
const STATEMENT_FIT = 510;

/** The Paid back and Recap images. `card` is a ShareCard. */
const PaybackShareCard = ({ ref, card }) => {
  const { statement, grid, parks } = card;
  const fontSize =
    statement &&
    Math.min(MAX_STATEMENT_SIZE, STATEMENT_FIT / statement.value.length);
  return (
    <ShareCardFrame
      ref={ref}
      card={card}
      artwork={<FairgroundSkyline />}
      panelColor={colors.greenPanel}
      accentColor={GOLD}
    >
      {statement ? (
        <>
          <AppText
            variant="hero"
            color={GOLD}
            isCentered
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.2 }}
          >
            {statement.value}
          </AppText>
          <AppText variant="heading" isCentered allowFontScaling={false}>
            {statement.label}
          </AppText>
        </>
      ) : (
        <View style={styles.recap}>
          <YearGrid
            months={grid}
            height={Math.min(
              grid.length * MAX_GRID_ROW_HEIGHT,
              MAX_GRID_HEIGHT,
            )}
            label="The year’s park days"
          />
          <View style={styles.parks}>
            {parks.map(({ parkId, park, name, dayCount }) => (
              <View key={parkId} style={styles.park}>
                <ParkGlyph park={park} size={22} />
                <AppText variant="badge" allowFontScaling={false}>
                  {dayCount}
                </AppText>
                <AppText
                  variant="caption"
                  numberOfLines={2}
                  allowFontScaling={false}
                  style={styles.parkName}
                >
                  {name}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      )}
    </ShareCardFrame>
  );
};

const styles = StyleSheet.create({
  recap: { gap: spacing.small },
  parks: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.tiny },
  park: {
    width: '50%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  parkName: { flex: 1, lineHeight: 13 },
});

export default PaybackShareCard;
