import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import LinkButton from '../common/LinkButton';
import Touchable from '../common/Touchable';
import RatingPicker, { RATING_NAMES } from './RatingPicker';

/** `actions` ({ stamp, rate, unstamp }) must be stable; without it the row is read-only. */
const HouseRow = ({ houseId, name, isStamped, rating, actions }) => {
  const title = (
    <>
      <Icon
        name={isStamped ? 'checkmark-circle' : 'ellipse-outline'}
        size={32}
        color={isStamped ? colors.halloween : colors.textFaint}
      />
      <View style={layout.fill}>
        <AppText variant="cardTitle">{name}</AppText>
        {!actions && (
          <View style={layout.wrap}>
            {rating && <RatingPicker rating={rating} />}
            <AppText variant="caption">
              {isStamped ? (RATING_NAMES[rating] ?? 'Walked') : 'Not walked'}
            </AppText>
          </View>
        )}
      </View>
    </>
  );

  return (
    <View style={[styles.card, isStamped && styles.stamped]}>
      {actions ? (
        <Touchable
          label={isStamped ? `${name}, stamped` : `Stamp ${name}`}
          onPress={() => actions.stamp(houseId)}
          style={[layout.row, styles.title]}
        >
          {title}
        </Touchable>
      ) : (
        <View accessible style={[layout.row, styles.title]}>
          {title}
        </View>
      )}
      {actions && isStamped && (
        <View style={styles.controls}>
          <RatingPicker
            houseName={name}
            rating={rating}
            onChange={newRating => actions.rate(houseId, newRating)}
          />
          <View style={[layout.wrap, styles.footer]}>
            <AppText>
              {rating
                ? `${rating} · ${RATING_NAMES[rating]}`
                : 'How scary was it?'}
            </AppText>
            <LinkButton
              label="Remove stamp"
              color={colors.textMuted}
              onPress={() => actions.unstamp(houseId)}
            />
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.medium, backgroundColor: colors.card },
  stamped: { backgroundColor: colors.halloweenPanel },
  title: { padding: spacing.gutter },
  controls: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.tiny },
  footer: { justifyContent: 'space-between' },
});

export default memo(HouseRow);
