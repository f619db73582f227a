import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { formatWeekdayDate } from '../../utils/dateFormats';
import Card from '../common/Card';
import SectionTitle from '../common/SectionTitle';
import Touchable from '../common/Touchable';
import ParkDaySummary from './ParkDaySummary';

/** Home's light card: the user's parks on one date. */
const DayStrip = ({ title, days, getCrowdBadge, onOpenPark }) => (
  <>
    <SectionTitle title={title} detail={formatWeekdayDate(days[0].date)} />
    <Card color={colors.lightCard} style={styles.card}>
      {days.map((day, index) => (
        <Touchable
          key={day.park.id}
          onPress={() => onOpenPark(day.park.id)}
          style={index > 0 && styles.divided}
        >
          <ParkDaySummary
            title={day.park.name}
            titleBadge={getCrowdBadge?.(day.parkDay)}
            day={day}
            isOnLight
          />
        </Touchable>
      ))}
    </Card>
  </>
);

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
  divided: {
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.lightTrack,
  },
});

export default DayStrip;
