import { formatDate, formatShortMonth } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionTitle from '../common/SectionTitle';
import Touchable from '../common/Touchable';
import ActivityRow from './ActivityRow';

/** `items` are { key, row, onOpen }. */
const RecentActivities = ({ items, onOpenAll }) => (
  <>
    <SectionTitle title="Latest visits" />
    <ListCard>
      {items.map(({ key, row, onOpen }) => (
        <Touchable
          key={key}
          label={joinDetails([
            formatDate(row.date),
            row.title,
            formatMoney(row.cents),
          ])}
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
