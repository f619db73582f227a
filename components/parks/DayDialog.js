import { eventKindStyles } from '../../theme';
import { formatLongDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Dialog from '../common/Dialog';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';
import ParkGroup from './ParkGroup';

/** One calendar day: each park's hours and who gets in, then its events. */
const DayDialog = ({
  date,
  groups,
  events,
  onOpenEvent,
  onPlan,
  planLabel,
  onClose,
}) => (
  <Dialog
    title={formatLongDate(date)}
    footer={
      <ButtonRow>
        <PillButton label="Close" variant="secondary" onPress={onClose} />
        {onPlan && <PillButton label={planLabel} onPress={onPlan} />}
      </ButtonRow>
    }
    onClose={onClose}
  >
    {groups.map(group => (
      <ParkGroup
        key={group.resortId}
        group={group}
        hasTitle={groups.length > 1}
      />
    ))}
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
    <AppText variant="caption">
      Crowds, hours and blockouts are illustrative. Check with the park.
    </AppText>
  </Dialog>
);

export default DayDialog;
