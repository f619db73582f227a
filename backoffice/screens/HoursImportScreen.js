import { useState } from 'react';
import Card from '../../components/common/Card';
import FormFrame from '../../components/common/FormFrame';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import PillButton from '../../components/common/PillButton';
import TextField from '../../components/common/TextField';
import { formatCount } from '../../utils/text';
import HoursPreview from '../components/HoursPreview';
import QuestionDialog from '../components/QuestionDialog';
import { useCatalogSubmission } from '../hooks/useCatalogSubmission';
import { useHoursImport } from '../hooks/useHoursImport';
import { useWorkspace } from '../hooks/useWorkspace';
import { completeImportChanges } from '../services/hoursImportService';

const EXAMPLE = 'park, date, open, close\nEPCOT, 7/4/2027, 9am, 11pm';

const HoursImportScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const hoursImport = useHoursImport();
  const { source, preview, chooseFile, changeText } = hoursImport;
  const form = useCatalogSubmission(source.text !== '');
  const [pendingImport, setPendingImport] = useState(null);
  const changes = preview?.changes ?? [];
  const dayCount = formatCount(changes.length, 'day');
  const error = source.error ?? preview?.fileError;

  const importHours = answers => {
    const result = completeImportChanges(workspace, changes, answers);
    setPendingImport(
      result.question ? { question: result.question, answers } : null,
    );
    if (result.changes) {
      form.submit({
        changes: result.changes,
        successMessage: `Imported ${dayCount}`,
      });
    }
  };

  const answerQuestion = answer => {
    const { question, answers } = pendingImport;
    importHours({ ...answers, [question.id]: answer });
  };

  return (
    <FormFrame
      title="Import hours"
      form={form}
      saveLabel={changes.length > 0 ? `Import ${dayCount}` : 'Import'}
      isSaveDisabled={changes.length === 0}
      onSave={() => importHours({})}
      onBack={navigation.goBack}
    >
      {source.name ? (
        <Card>
          <ListRow
            icon="document-text-outline"
            title={source.name}
            detail={preview ? undefined : 'This file is empty.'}
          >
            <IconButton
              label="Remove file"
              icon="close"
              onPress={() => changeText('')}
            />
          </ListRow>
        </Card>
      ) : (
        <TextField
          label="Paste rows"
          hint="From a spreadsheet or CSV. The first row names the columns: park, date, open and close. For a closed day, write “closed” in place of the times."
          placeholder={EXAMPLE}
          multiline
          rows={6}
          spellCheck={false}
          value={source.text}
          onChange={changeText}
        />
      )}
      {source.text === '' && (
        <PillButton
          label="Choose a file"
          icon="document-outline"
          variant="secondary"
          onPress={chooseFile}
        />
      )}
      {error && <Notice tone="error" message={error} />}
      {preview?.changes && (
        <HoursPreview workspace={workspace} hoursImport={hoursImport} />
      )}
      {pendingImport && (
        <QuestionDialog
          question={pendingImport.question}
          onAnswer={answerQuestion}
          onCancel={() => setPendingImport(null)}
        />
      )}
    </FormFrame>
  );
};

export default HoursImportScreen;
