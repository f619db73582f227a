import AppText from '../../components/common/AppText';
import ButtonRow from '../../components/common/ButtonRow';
import Dialog from '../../components/common/Dialog';
import LinkButton from '../../components/common/LinkButton';
import PillButton from '../../components/common/PillButton';
import AddedNightsDialog from './AddedNightsDialog';

/** Asks the `question` that a form's save is waiting for. */
const QuestionDialog = props => {
  const { question, onAnswer, onCancel } = props;
  return question.id === 'allowedNights' ? (
    <AddedNightsDialog {...props} />
  ) : (
    <Dialog title={question.title} onClose={onCancel}>
      <AppText isCentered>{question.message}</AppText>
      <ButtonRow>
        {question.choices.map(({ label, value }) => (
          <PillButton
            key={label}
            label={label}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ButtonRow>
      <LinkButton label="Keep editing" isCentered onPress={onCancel} />
    </Dialog>
  );
};

export default QuestionDialog;
