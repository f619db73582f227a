import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import DoubleTapGuard from '../common/DoubleTapGuard';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';

/** A question or offer on Home. `buttons` are PillButton props, the main one last. */
const PromptCard = ({ prompt: { id, icon, title, message }, buttons }) => (
  <Card>
    <ListRow icon={icon} title={title} />
    <AppText>{message}</AppText>
    <DoubleTapGuard resetKey={id}>
      <ButtonRow>
        {buttons.map((button, index) => (
          <PillButton
            key={button.label}
            variant={index < buttons.length - 1 ? 'secondary' : 'primary'}
            {...button}
          />
        ))}
      </ButtonRow>
    </DoubleTapGuard>
  </Card>
);

export default PromptCard;
