import { colors } from '../../theme';
import { formatWeekdayDate } from '../../utils/dateFormats';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionTitle from '../common/SectionTitle';
import ScareHeader from './ScareHeader';

const ScareSeasonSection = ({ eventName, season, onOpenNight }) => {
  const { nights, rankedHouses, unwalkedHouses } = season;
  return (
    <>
      <SectionTitle
        title="Scare Season"
        color={colors.halloween}
        detail={formatCount(nights.length, 'night')}
      />
      <ScareHeader
        title={eventName}
        tallyLabel="Scare tally"
        tally={season.tally}
        averageLabel={season.averageLabel}
      />
      <ListCard>
        {nights.length === 0 && (
          <AppText>No nights yet. Add one when you get to the event.</AppText>
        )}
        {nights.map(night => (
          <ListRow
            key={night.id}
            icon={night.state === 'finished' ? 'lock-closed-outline' : 'moon'}
            iconColor={colors.halloween}
            title={formatWeekdayDate(night.date)}
            detail={joinDetails([
              formatCount(night.tally, 'house'),
              night.state === 'finished' ? 'Finished' : 'In progress',
            ])}
            onPress={() => onOpenNight(night.id)}
          />
        ))}
      </ListCard>
      {rankedHouses.length > 0 && (
        <ListCard>
          <AppText variant="cardTitle">Your house ranking</AppText>
          {rankedHouses.map((house, index) => (
            <ListRow
              key={house.id}
              title={`${index + 1}. ${house.name}`}
              detail={formatCount(house.tally, 'walk')}
            >
              <Badge label={house.averageLabel} tone="halloween" icon="skull" />
            </ListRow>
          ))}
        </ListCard>
      )}
      {unwalkedHouses.length > 0 && (
        <ListCard>
          <AppText variant="cardTitle">Not walked yet</AppText>
          {unwalkedHouses.map(house => (
            <AppText key={house.id}>{house.name}</AppText>
          ))}
        </ListCard>
      )}
      {rankedHouses.length + unwalkedHouses.length === 0 && (
        <AppText>No houses are listed for this event yet.</AppText>
      )}
    </>
  );
};

export default ScareSeasonSection;
