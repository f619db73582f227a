import { StyleSheet, View } from 'react-native';
import { colors, eventKindStyles, spacing } from '../../theme';
import { formatLongDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import Dialog from '../common/Dialog';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';
import ParkDaySummary from './ParkDaySummary';

/** One calendar day: its events, then each park's hours and who is blocked. */
const DayDialog = ({ date, days, events, onOpenEvent, onClose }) => (
  <Dialog
    title={formatLongDate(date)}
    footer={<PillButton label="Close" variant="secondary" onPress={onClose} />}
    onClose={onClose}
  >
    {events.map(({ event, parkNames, badges }) => (
      <ListRow
        key={event.id}
        icon={eventKindStyles[event.kind].icon}
        iconColor={eventKindStyles[event.kind].color}
        title={event.name}
        detail={joinDetails([parkNames, ...badges.map(({ label }) => label)])}
        onPress={() => onOpenEvent(event.id)}
      />
    ))}
    {days.map(day => (
      <View key={day.park.id} accessible style={styles.park}>
        <ParkDaySummary title={day.park.name} day={day} />
      </View>
    ))}
    <AppText variant="caption">
      Hours and blockouts are illustrative. Check with the park.
    </AppText>
  </Dialog>
);

const styles = StyleSheet.create({
  park: {
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.raised,
  },
});

export default DayDialog;
