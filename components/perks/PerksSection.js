import AppText from '../common/AppText';
import ListCard from '../common/ListCard';
import Notice from '../common/Notice';
import SectionTitle from '../common/SectionTitle';
import PerkRow from './PerkRow';

/** `onEnableReminders` is given only while notifications have never been asked for. */
const PerksSection = ({ rows, onUse, onMutedChange, onEnableReminders }) => (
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
          onMutedChange={isMuted => onMutedChange(row.perk.id, isMuted)}
        />
      ))}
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
