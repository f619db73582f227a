import { layout } from '../../theme';
import DoubleTapGuard from '../common/DoubleTapGuard';
import PlannedVisitCard from './PlannedVisitCard';

const getPlanId = card => card.description.plannedVisit.id;

/** `cards` are PlannedVisitCard's props. */
const PlannedVisitList = ({ cards }) =>
  cards.length > 0 && (
    <DoubleTapGuard resetKey={cards.map(getPlanId).join()} style={layout.stack}>
      {cards.map(card => (
        <PlannedVisitCard key={getPlanId(card)} {...card} />
      ))}
    </DoubleTapGuard>
  );

export default PlannedVisitList;
