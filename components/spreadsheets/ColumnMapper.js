import { useState } from 'react';
import { formatList } from '../../utils/text';
import AppText from '../common/AppText';
import Card from '../common/Card';
import LinkButton from '../common/LinkButton';
import SelectField from '../common/SelectField';

const UNUSED_OPTION = { value: '', label: 'Not in this file' };

/** Lets the user correct which of the file's columns (`options`) holds each of `columns` ({ key, label }). */
const ColumnMapper = ({
  columns,
  options,
  columnIndexes,
  isIncomplete,
  onChange,
}) => {
  const [isExpanded, setIsExpanded] = useState(isIncomplete);
  const isUsed = option =>
    Object.values(columnIndexes).includes(Number(option.value));
  const formatLabels = columnOptions =>
    formatList(columnOptions.map(({ label }) => `“${label}”`));
  const ignoredOptions = options.filter(option => !isUsed(option));

  return (
    <Card>
      <AppText variant="cardTitle">Columns</AppText>
      {isExpanded ? (
        columns.map(({ key, label }) => (
          <SelectField
            key={key}
            label={`${label} column`}
            value={String(columnIndexes[key] ?? '')}
            options={[UNUSED_OPTION, ...options]}
            onChange={value =>
              onChange({
                ...columnIndexes,
                [key]: value === '' ? undefined : Number(value),
              })
            }
          />
        ))
      ) : (
        <>
          <AppText>
            Reading {formatLabels(options.filter(isUsed))}.
            {ignoredOptions.length > 0 &&
              ` Ignoring ${formatLabels(ignoredOptions)}.`}
          </AppText>
          <LinkButton
            label="Change columns"
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
    </Card>
  );
};

export default ColumnMapper;
