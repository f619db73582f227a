import { colors } from '../../theme';
import { formatDate } from '../../utils/dateFormats';
import AppText from '../common/AppText';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';
import PerkRow from './PerkRow';

/** `onEnableReminders` is given only while notifications have never been asked for. */
const PerksSection = ({
  rows,
  endedOwnPerks,
  onUse,
  onEditOwnPerk,
  onMutedChange,
  onEnableReminders,
}) => (
  <>
    <SectionTitle title="Perks" />
    <ListCard>
      {rows.length === 0 && (
        <AppText>No perks are listed for this tier.</AppText>
      )}
      {rows.map(row => (
        <PerkRow
          key={row.perk.id}
          row={row}
          onUse={() => onUse(row.perk.id)}
          onEdit={() => onEditOwnPerk(row.perk.id)}
          onMutedChange={isMuted => onMutedChange(row.perk.id, isMuted)}
        />
      ))}
      {endedOwnPerks.map(perk => (
        <ListRow
          key={perk.id}
          icon="ribbon-outline"
          iconColor={colors.textFaint}
          title={perk.title}
          detail={`Ended ${formatDate(perk.validTo)}`}
          onPress={() => onEditOwnPerk(perk.id)}
        />
      ))}
      <ListRow
        icon="add-circle-outline"
        title="Add your own perk"
        onPress={onEditOwnPerk}
      />
    </ListCard>
    {onEnableReminders && (
      <Notice
        message="Gateworth can remind you before a perk runs out, and when one of your parks closes early."
        action={{ label: 'Turn on reminders', onPress: onEnableReminders }}
      />
    )}
  </>
);

export default PerksSection;
