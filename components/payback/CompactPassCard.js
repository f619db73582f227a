import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing, statusColors } from '../../theme';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SmallRing from './SmallRing';

/** A pass on a Home that has three or more. `onOpen(passId)` must be stable. */
const CompactPassCard = ({
  summary: { pass, name, payback, projection, breakEven, attentionLabel },
  onOpen,
}) => {
  const amounts = joinDetails([
    `${formatMoney(payback.recoveredCents)} of ${formatMoney(payback.priceCents)}`,
    `${formatMoney(payback.costPerVisitCents)} a visit`,
  ]);
  const outcome = `${breakEven.label}: ${breakEven.value}${projection.status === 'afterExpiry' ? ', after it expires' : ''}`;
  return (
    <Card
      color={pass.kind === 'event' ? colors.halloweenPanel : colors.card}
      onPress={() => onOpen(pass.id)}
      style={[layout.row, styles.card]}
    >
      <SmallRing percent={payback.percent} />
      <View style={layout.fill}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" numberOfLines={2} style={layout.fill}>
            {name}
          </AppText>
          {attentionLabel && (
            <AppText variant="badge" color={statusColors.warning.onDark}>
              {attentionLabel}
            </AppText>
          )}
        </View>
        <AppText>{amounts}</AppText>
        <AppText variant="caption">{outcome}</AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  card: {
    marginVertical: -3,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
  },
});

export default memo(CompactPassCard);
