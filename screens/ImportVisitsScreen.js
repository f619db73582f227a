import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import FigureRow from '../components/common/FigureRow';
import ListBody from '../components/common/ListBody';
import ListRow from '../components/common/ListRow';
import LoadingState from '../components/common/LoadingState';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ScreenFrame from '../components/common/ScreenFrame';
import SectionTitle from '../components/common/SectionTitle';
import SelectField from '../components/common/SelectField';
import ColumnMapper from '../components/spreadsheets/ColumnMapper';
import ActivityRow from '../components/visits/ActivityRow';
import { useFileCommit } from '../hooks/useFileCommit';
import { useImportPreview } from '../hooks/useImportPreview';
import { usePickedFile } from '../hooks/usePickedFile';
import { formatPassTitle } from '../services/passes/passPresenter';
import { listWritablePasses } from '../services/passes/subscriptionService';
import { sumSavings } from '../services/records/activityService';
import {
  listColumnOptions,
  SPREADSHEET_COLUMNS,
} from '../services/spreadsheets/spreadsheetService';
import { describeActivities } from '../services/visits/historyPresenter';
import { selectViewContext } from '../store/contexts';
import { commitImport } from '../store/spreadsheetThunks';
import { colors, statusColors } from '../theme';
import { formatLongDate } from '../utils/dateFormats';
import { formatMoney, groupDigits } from '../utils/money';
import { formatCount } from '../utils/text';

const COLUMNS = Object.entries(SPREADSHEET_COLUMNS).map(([key, [label]]) => ({
  key,
  label,
}));

const listSectionItems = (title, items) =>
  items.length > 0 ? [{ title, rowCount: items.length }].concat(items) : [];

const ImportVisitsScreen = ({ navigation }) => {
  const sheet = usePickedFile();
  const context = useSelector(selectViewContext);
  const { isSaving, commitFile } = useFileCommit();
  const passOptions = listWritablePasses(context)
    .filter(pass => !pass.renewedFromId)
    .sort((first, second) => first.kind.localeCompare(second.kind))
    .map(pass => ({ value: pass.id, label: formatPassTitle(context, pass) }));
  const [columnIndexes, setColumnIndexes] = useState(sheet.columnIndexes);
  const [preferredPassId, setPreferredPassId] = useState(passOptions[0]?.value);
  const { progress, preview, failure } = useImportPreview(
    sheet.rows,
    columnIndexes,
    preferredPassId,
  );

  const isIncomplete =
    columnIndexes.date === undefined || columnIndexes.park === undefined;
  const { entries, skippedRows } =
    preview && !isIncomplete ? preview : { entries: [], skippedRows: [] };
  const importRows = () =>
    commitFile(
      commitImport(preview),
      `${formatCount(entries.length, 'entry', 'entries')} imported`,
    );

  const renderItem = ({ item }) => {
    if (item.title) {
      return (
        <SectionTitle
          title={item.title}
          detail={formatCount(item.rowCount, 'row')}
        />
      );
    }
    if (item.reason) {
      return (
        <Card>
          <ListRow
            icon="alert-circle-outline"
            iconColor={statusColors.warning.onDark}
            title={`Line ${item.line}`}
            detail={item.reason}
          />
        </Card>
      );
    }
    const entry = describeActivities(context, [item]);
    return (
      <Card>
        <ActivityRow
          row={{
            ...entry,
            detail: `${formatLongDate(entry.date)}\n${entry.detail}`,
          }}
        />
      </Card>
    );
  };

  return (
    <ScreenFrame
      title="Import visits"
      onBack={navigation.goBack}
      footer={
        <PillButton
          label="Import"
          isBusy={isSaving}
          disabled={entries.length === 0}
          onPress={importRows}
        />
      }
    >
      <ListBody
        data={listSectionItems('Left out', skippedRows).concat(
          listSectionItems('Coming in', entries),
        )}
        keyExtractor={(_item, index) => String(index)}
        renderItem={renderItem}
      >
        <Card color={colors.greenPanel}>
          <AppText variant="cardTitle">{sheet.fileName}</AppText>
          {progress === undefined ? (
            <FigureRow
              figures={[
                {
                  label: 'Entries to import',
                  value: groupDigits(entries.length),
                },
                {
                  label: 'Total saving',
                  value: formatMoney(sumSavings(entries)),
                },
              ]}
            />
          ) : (
            <LoadingState
              message={`Reading rows… ${Math.round(progress * 100)}%`}
            />
          )}
        </Card>
        {failure && <Notice tone="error" message={failure.message} />}
        {isIncomplete && (
          <Notice
            tone="warning"
            message="Choose which columns hold the date and the park."
          />
        )}
        <ColumnMapper
          columns={COLUMNS}
          options={listColumnOptions(sheet)}
          columnIndexes={columnIndexes}
          isIncomplete={isIncomplete}
          onChange={setColumnIndexes}
        />
        {passOptions.length > 1 && (
          <SelectField
            label="Whose visits?"
            hint="Used where a row names no pass and several cover its park."
            value={preferredPassId}
            options={passOptions}
            onChange={setPreferredPassId}
          />
        )}
      </ListBody>
    </ScreenFrame>
  );
};

export default ImportVisitsScreen;
