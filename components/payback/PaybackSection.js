import { formatMoney } from '../../utils/money';
import AmountRow from '../common/AmountRow';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SectionTitle from '../common/SectionTitle';
import PaybackChart from './PaybackChart';

const PaybackSection = ({
  summary: { payback, progressNote },
  chart,
  sources,
}) => (
  <>
    <SectionTitle title="Payback" detail={`${payback.percent}% of the price`} />
    <Card>
      <PaybackChart
        chart={chart}
        description={`Payback chart. The value recovered has reached ${formatMoney(payback.recoveredCents)}, against a price of ${formatMoney(payback.priceCents)}. ${progressNote}`}
      />
    </Card>
    {sources.length > 0 && (
      <Card>
        <AppText variant="cardTitle">Where it came from</AppText>
        {sources.map(source => (
          <AmountRow key={source.label} {...source} />
        ))}
      </Card>
    )}
  </>
);

export default PaybackSection;
