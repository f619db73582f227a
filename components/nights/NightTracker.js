import AppText from '../common/AppText';
import Notice from '../common/Notice';
import HouseRow from './HouseRow';
import ScareHeader from './ScareHeader';

/** One night's totals and houses. Without `actions` it is read-only. */
const NightTracker = ({ eventName, houses, tally, averageLabel, actions }) => (
  <>
    <ScareHeader
      title={eventName}
      tallyLabel="Houses walked"
      tally={tally}
      averageLabel={averageLabel}
    />
    {houses.length === 0 && (
      <Notice message="No houses are listed for this event yet. The night still counts toward your pass." />
    )}
    {actions && houses.length > 0 && (
      <AppText>Tap a house to stamp it.</AppText>
    )}
    {houses.map(({ id, name, stamp }) => (
      <HouseRow
        key={id}
        houseId={id}
        name={name}
        isStamped={Boolean(stamp)}
        rating={stamp?.rating ?? null}
        actions={actions}
      />
    ))}
  </>
);

export default NightTracker;
