import { formatShortDate, formatShortMonth } from '../../utils/dateFormats';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionTitle from '../common/SectionTitle';
import Touchable from '../common/Touchable';
import ActivityRow, { formatRowLabel } from './ActivityRow';

/** `items` are { key, row, onOpen }. */
const RecentActivities = ({ items, onOpenAll }) => (
  <>
    <SectionTitle title="Latest visits" />
    <ListCard>
      {items.map(({ key, row, onOpen }) => (
        <Touchable
          key={key}
          label={formatRowLabel(row, formatShortDate(row.date))}
          onPress={onOpen}
        >
          <ActivityRow row={row} dateCaption={formatShortMonth(row.date)} />
        </Touchable>
      ))}
      <ListRow
        icon="time-outline"
        title="See all in History"
        onPress={onOpenAll}
      />
    </ListCard>
  </>
);

export default RecentActivities;
