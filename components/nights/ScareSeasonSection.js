import { colors } from '../../theme';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Disclosure from '../common/Disclosure';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';
import SectionTitle from '../common/SectionTitle';
import ScareHeader from './ScareHeader';

const SHOWN_NIGHT_COUNT = 3;

/** `season` comes from describeSeason. */
const ScareSeasonSection = ({ season, onOpenNight, onShare }) => {
  const { eventName, figures, nights, rankedHouses, unwalkedNames } = season;

  const renderNight = night => (
    <ListRow
      key={night.id}
      icon={night.isOpen ? 'moon' : 'moon-outline'}
      iconColor={colors.halloween}
      title={night.title}
      detail={night.detail}
      onPress={() => onOpenNight(night.id)}
    />
  );

  return (
    <>
      <SectionTitle
        title="Scare Season"
        color={colors.halloween}
        detail={formatCount(nights.length, 'night')}
      />
      <ScareHeader title={eventName} figures={figures} />
      {rankedHouses.length > 0 && (
        <Card>
          <AppText variant="cardTitle">House ranking</AppText>
          {rankedHouses.map((house, index) => (
            <ListRow
              key={house.id}
              title={`${index + 1}. ${house.name}`}
              detail={house.detail}
            >
              <Badge label={house.ratingLabel} tone="halloween" icon="skull" />
            </ListRow>
          ))}
        </Card>
      )}
      {unwalkedNames.length > 0 && (
        <Card>
          <AppText variant="cardTitle">Not walked yet</AppText>
          <AppText>{joinDetails(unwalkedNames)}</AppText>
        </Card>
      )}
      <ListCard>
        {nights.length === 0 && (
          <AppText>No nights yet. Add one when you get to the event.</AppText>
        )}
        {nights.slice(0, SHOWN_NIGHT_COUNT).map(renderNight)}
      </ListCard>
      {nights.length > SHOWN_NIGHT_COUNT && (
        <Disclosure
          label={formatCount(
            nights.length - SHOWN_NIGHT_COUNT,
            'earlier night',
          )}
        >
          {nights.slice(SHOWN_NIGHT_COUNT).map(renderNight)}
        </Disclosure>
      )}
      {nights.length > 0 && (
        <PillButton
          label="Share season"
          icon="share-outline"
          variant="secondary"
          onPress={onShare}
        />
      )}
    </>
  );
};

export default ScareSeasonSection;
