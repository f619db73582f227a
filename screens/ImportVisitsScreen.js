import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import Card from '../components/common/Card';
import CheckboxRow from '../components/common/CheckboxRow';
import ChipField from '../components/common/ChipField';
import LinkButton from '../components/common/LinkButton';
import ListBody from '../components/common/ListBody';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import SectionTitle from '../components/common/SectionTitle';
import SelectField from '../components/common/SelectField';
import ColumnMapper from '../components/spreadsheets/ColumnMapper';
import ImportQuestions from '../components/spreadsheets/ImportQuestions';
import ImportSummary from '../components/spreadsheets/ImportSummary';
import RowMessage from '../components/spreadsheets/RowMessage';
import ActivityRow from '../components/visits/ActivityRow';
import { useFileCommit } from '../hooks/useFileCommit';
import { useImportPreview } from '../hooks/useImportPreview';
import { usePickedFile } from '../hooks/usePickedFile';
import { changeColumn } from '../services/spreadsheets/columnService';
import {
  describeAddition,
  describeMessage,
  describeRepeat,
  listPreviewItems,
  summarizePreview,
  summarizeTable,
} from '../services/spreadsheets/importPresenter';
import { createImportChoices } from '../services/spreadsheets/importService';
import {
  describeColumns,
  describeHolderQuestion,
  describeNameQuestion,
  describeTotalQuestion,
  listChoiceQuestions,
} from '../services/spreadsheets/questionPresenter';
import { selectViewContext } from '../store/contexts';
import { commitImport, undoImport } from '../store/spreadsheetThunks';
import { toggleItem } from '../utils/collections';
import { formatCount } from '../utils/text';

const ImportVisitsScreen = ({ navigation }) => {
  const { fileName, tables } = usePickedFile();
  const context = useSelector(selectViewContext);
  const { isSaving, commitFile } = useFileCommit();
  const [table, setTable] = useState(tables[0]);
  const [choices, setChoices] = useState(() => createImportChoices(context));
  const [expandedKinds, setExpandedKinds] = useState([]);
  const { preview, failure, percent, isCurrent } = useImportPreview(
    table,
    choices,
  );

  const columnDescription = describeColumns(table.columns);
  const questions = columnDescription.isIncomplete ? null : preview?.questions;
  const dateFormat = questions?.dateFormat;
  // Until the columns and the order of dates are known, every row would read as left out.
  const showsRows = Boolean(
    questions && (!dateFormat || choices.dateOrder || dateFormat.order),
  );
  const canImport = showsRows && !failure && preview.activityGroups.length > 0;
  const items = useMemo(
    () => (showsRows ? listPreviewItems(context, preview, expandedKinds) : []),
    [showsRows, context, preview, expandedKinds],
  );

  const changeChoices = changes =>
    setChoices(current => ({ ...current, ...changes }));
  const keepLines = lines => changeChoices({ keptLines: new Set(lines) });
  const changeRole = (index, role) =>
    setTable({
      ...table,
      columns: changeColumn(table.columns, index, { role }),
    });
  const chooseWorksheet = name => {
    setTable(tables.find(other => other.name === name));
    setChoices(createImportChoices(context));
  };
  const importRows = () =>
    commitFile(
      commitImport(preview),
      `${formatCount(preview.activityGroups.length, 'entry', 'entries')} imported`,
      undoImport(preview),
    );

  const itemRenderers = {
    heading: heading => <SectionTitle {...heading} />,
    expander: ({ kind, label }) => (
      <LinkButton
        label={label}
        isCentered
        onPress={() => setExpandedKinds([...expandedKinds, kind])}
      />
    ),
    name: question => {
      const answerProps = {
        value: choices.nameAnswers.get(question.key) ?? question.answer,
        onChange: answer =>
          changeChoices({
            nameAnswers: new Map(choices.nameAnswers).set(question.key, answer),
          }),
      };
      return question.kind === 'holder' ? (
        <ChipField
          {...describeHolderQuestion(context, question)}
          {...answerProps}
        />
      ) : (
        <SelectField
          {...describeNameQuestion(context, question, questions.isExport)}
          {...answerProps}
        />
      );
    },
    skipped: message => (
      <RowMessage tone="error" {...describeMessage(message)} />
    ),
    changed: message => (
      <RowMessage tone="warning" {...describeMessage(message)} />
    ),
    repeat: row => (
      <Card>
        <CheckboxRow
          {...describeRepeat(context, row)}
          isChecked={choices.keptLines.has(row.line)}
          onChange={isKept =>
            keepLines(toggleItem([...choices.keptLines], row.line, isKept))
          }
        />
      </Card>
    ),
    allRepeats: () => {
      const lines = preview.repeatedRows.map(row => row.line);
      const areAllKept = lines.every(line => choices.keptLines.has(line));
      return (
        <LinkButton
          label={areAllKept ? 'Keep no repeats' : 'Keep all repeats'}
          isCentered
          onPress={() => keepLines(areAllKept ? [] : lines)}
        />
      );
    },
    addition: activities => (
      <Card>
        <ActivityRow row={describeAddition(context, preview, activities)} />
      </Card>
    ),
  };

  return (
    <ScreenFrame
      title="Import visits"
      onBack={navigation.goBack}
      footer={
        <PillButton
          label="Import"
          isBusy={isSaving || (Boolean(preview) && !isCurrent)}
          disabled={!canImport}
          onPress={importRows}
        />
      }
    >
      <ListBody
        data={items}
        renderItem={({ item }) => itemRenderers[item.kind](item.value)}
      >
        <ImportSummary
          fileName={fileName}
          summary={
            showsRows
              ? summarizePreview(preview)
              : preview && summarizeTable(table)
          }
          percent={percent}
          failure={failure}
        />
        {tables.length > 1 && (
          <SelectField
            label="Tab"
            hint="One tab is imported at a time."
            value={table.name}
            options={tables.map(({ name }) => ({ value: name, label: name }))}
            onChange={chooseWorksheet}
          />
        )}
        {questions && (
          <ImportQuestions
            dateFormat={dateFormat}
            totalQuestion={showsRows && describeTotalQuestion(table.columns)}
            choiceQuestions={
              showsRows ? listChoiceQuestions(context, questions) : []
            }
            choices={choices}
            onChangeChoices={changeChoices}
            onChangeRole={changeRole}
          />
        )}
        <ColumnMapper description={columnDescription} onChange={changeRole} />
      </ListBody>
    </ScreenFrame>
  );
};

export default ImportVisitsScreen;
