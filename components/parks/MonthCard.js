import { CROWD_WORDS } from '../../functions/contract/catalogSchemas';
import Legend from '../common/Legend';
import MonthFrame from '../common/MonthFrame';
import MonthGrid from '../common/MonthGrid';
import BlockoutTag from './BlockoutTag';
import CalendarDay, {
  BLOCKED_MARK,
  CLOSED_MARK,
  EVENT_MARK,
  PLANNED_MARK,
} from './CalendarDay';
import OutlookBars from './OutlookBars';

/** `days` maps each date to its cell. The legend explains only the marks that the month has. */
const MonthCard = ({
  monthStart,
  days,
  blockoutTags,
  onSelectDate,
  onMonthChange,
}) => {
  const isUsed = field => Object.values(days).some(day => day[field]);
  const outlookItems = CROWD_WORDS.map(outlook => ({
    label: `Likely ${outlook}`,
    symbol: <OutlookBars outlook={outlook} />,
  }));
  return (
    <MonthFrame>
      <MonthGrid
        monthStart={monthStart}
        onMonthChange={onMonthChange}
        renderDay={date => (
          <CalendarDay date={date} day={days[date]} onSelect={onSelectDate} />
        )}
      />
      <Legend
        items={[
          ...(isUsed('outlook') ? outlookItems : []),
          isUsed('isFullyBlocked') && {
            label: 'Blocked',
            symbol: BLOCKED_MARK,
          },
          ...blockoutTags.map(({ tag, label }) => ({
            label,
            symbol: <BlockoutTag text={tag} />,
          })),
          isUsed('isClosed') && { label: 'Closed', symbol: CLOSED_MARK },
          isUsed('hasEvent') && { label: 'Special event', symbol: EVENT_MARK },
          isUsed('isPlanned') && { label: 'Planned', symbol: PLANNED_MARK },
        ].filter(Boolean)}
      />
    </MonthFrame>
  );
};

export default MonthCard;
