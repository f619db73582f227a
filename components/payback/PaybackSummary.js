import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, spacing } from '../../theme';
import { formatMoney, groupDigits } from '../../utils/money';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Figure from '../common/Figure';
import PaybackRing from './PaybackRing';

const MIN_FIGURES_WIDTH = 96;

const PaybackSummary = ({
  summary: { payback, projection, breakEven, progressNote },
}) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={layout.stack}>
      <View style={[layout.wrap, styles.row]}>
        <PaybackRing
          recoveredCents={payback.recoveredCents}
          priceCents={payback.priceCents}
          percent={payback.percent}
        />
        <View
          style={[styles.figures, { flexBasis: MIN_FIGURES_WIDTH * fontScale }]}
        >
          <Figure
            label="Cost per visit"
            value={formatMoney(payback.costPerVisitCents)}
          />
          <Figure
            label={payback.visitCount === 1 ? 'Visit' : 'Visits'}
            value={groupDigits(payback.visitCount)}
          />
          <Figure {...breakEven} />
        </View>
      </View>
      <View style={layout.wrap}>
        {projection.status === 'paidBack' && (
          <Badge label="Paid back" tone="paidBack" icon="trophy" isFilled />
        )}
        <AppText style={styles.progressNote}>{progressNote}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.gutter },
  figures: { flexGrow: 1, gap: spacing.small },
  progressNote: { flexShrink: 1 },
});

export default PaybackSummary;
