import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, sizes, spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import RatingPicker from './RatingPicker';

const ICON_SIZE = 30;

/**
 * `actions` ({ stampHouse, rateHouse, countWalk, openOptions }) must be stable; without it the row is
 * read-only. Space is reserved for hidden controls, so that a stamp does not shift the layout.
 */
const HouseRow = ({
  houseId,
  name,
  caption,
  isOwn,
  isStamped,
  isNewThisSeason,
  rating,
  walkCount,
  ratingNames,
  actions,
}) => {
  const title = (
    <>
      <Icon
        name={isStamped ? 'checkmark-circle' : 'ellipse-outline'}
        size={ICON_SIZE}
        color={isStamped ? colors.halloween : colors.textFaint}
      />
      <AppText variant="cardTitle" style={layout.fill}>
        {name}
      </AppText>
    </>
  );
  const captionText = (
    <AppText
      variant="caption"
      color={isNewThisSeason ? colors.halloween : undefined}
      numberOfLines={1}
    >
      {caption}
    </AppText>
  );

  if (!actions) {
    return (
      <View
        accessible
        style={[styles.card, isStamped && styles.stamped, styles.readOnly]}
      >
        <View style={layout.row}>{title}</View>
        <View style={styles.result}>
          {rating && <RatingPicker rating={rating} ratingNames={ratingNames} />}
          {captionText}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.card, isStamped && styles.stamped]}>
      <View style={styles.line}>
        <Touchable
          label={isStamped ? `${name}, stamped` : `Stamp ${name}`}
          onPress={() => actions.stampHouse(houseId)}
          style={[layout.row, styles.title]}
        >
          {title}
        </Touchable>
        <View style={styles.sideSlot}>
          {(isOwn || walkCount > 0) && (
            <IconButton
              label={`Options for ${name}`}
              icon="ellipsis-horizontal"
              size={20}
              color={colors.textMuted}
              onPress={() => actions.openOptions(houseId)}
            />
          )}
        </View>
      </View>
      <View style={styles.caption}>{captionText}</View>
      <View style={styles.line}>
        <RatingPicker
          houseName={name}
          rating={rating}
          ratingNames={ratingNames}
          onChange={newRating => actions.rateHouse(houseId, newRating)}
        />
        <View style={styles.sideSlot}>
          {walkCount > 0 && (
            <Touchable
              label="Walked again"
              onPress={() => actions.countWalk(houseId, 1)}
              style={styles.walkButton}
            >
              <AppText
                variant="badge"
                color={colors.halloween}
                isCentered
                maxFontSizeMultiplier={1.2}
              >
                Walked again
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.tiny,
    borderRadius: radii.medium,
    backgroundColor: colors.card,
  },
  stamped: { backgroundColor: colors.halloweenPanel },
  readOnly: { paddingHorizontal: spacing.gap, paddingVertical: spacing.small },
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    marginLeft: ICON_SIZE + spacing.gap,
  },
  caption: { marginTop: -6, marginLeft: 50, pointerEvents: 'none' },
  line: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.small, paddingVertical: 6 },
  sideSlot: { width: 60, height: sizes.touchTarget },
  walkButton: {
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.page,
  },
});

export default memo(HouseRow);
