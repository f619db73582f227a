import AppText from '../../components/common/AppText';
import CheckboxGroup from '../../components/common/CheckboxGroup';
import ChipGroup from '../../components/common/ChipGroup';
import DateField from '../../components/common/DateField';
import Field from '../../components/common/Field';
import MoneyField from '../../components/common/MoneyField';
import SelectField from '../../components/common/SelectField';
import SwitchRow from '../../components/common/SwitchRow';
import TextField from '../../components/common/TextField';
import { paintDates } from '../services/paintService';
import BrowserDateInput from './BrowserDateInput';
import DatePainter from './DatePainter';
import NumberGroupField from './NumberGroupField';
import TimeField from './TimeField';
import WeeklyHoursField from './WeeklyHoursField';

/** The input for one entry of RECORD_FIELDS. `errors` are the whole form's, by dot path. */
const RecordField = ({
  field,
  value,
  options,
  errors,
  today,
  onChange,
  onInputError,
  onSubmit,
}) => {
  const { name, kind, label, hint, emptyLabel, partLabels } = field;
  const error = Object.entries(errors).find(
    ([path]) => path.split('.')[0] === name,
  )?.[1];
  const getError = (...subPath) => errors[[name, ...subPath].join('.')];
  const props = { label, hint, error, value, onChange };
  const textProps = { ...props, onSubmitEditing: onSubmit };

  switch (kind) {
    case 'money':
      return <MoneyField {...textProps} />;
    case 'number':
      return <TextField inputMode="numeric" {...textProps} />;
    case 'time':
      return <TimeField {...textProps} />;
    case 'date':
      return <DateField DateInput={BrowserDateInput} {...props} />;
    case 'flag':
      return <SwitchRow label={label} isOn={value} onChange={onChange} />;
    case 'numberGroup':
    case 'numberList':
      return (
        <NumberGroupField
          partLabels={partLabels}
          getError={getError}
          {...textProps}
        />
      );
    case 'weeklyHours':
      return <WeeklyHoursField getError={getError} {...props} />;
    case 'select':
      return emptyLabel ? (
        <SelectField
          options={[{ value: '', label: emptyLabel }, ...options]}
          {...props}
        />
      ) : (
        <SelectField options={options} placeholder="Choose…" {...props} />
      );
    case 'checkboxes':
      return options.length > 0 ? (
        <CheckboxGroup options={options} {...props} />
      ) : (
        <Field {...props}>
          <AppText variant="caption">
            The chosen resort’s {field.source} will be listed here.
          </AppText>
        </Field>
      );
    case 'chips':
      return (
        <Field {...props}>
          <ChipGroup options={options} {...props} />
        </Field>
      );
    case 'dates':
      return (
        <Field label={label}>
          <DatePainter
            value={value}
            today={today}
            focusDates={value}
            error={error}
            onPaint={(dates, isPainted) =>
              onChange(paintDates(value, dates, isPainted))
            }
            onInputError={onInputError}
          />
        </Field>
      );
    default:
      return <TextField autoComplete="off" {...textProps} />;
  }
};

export default RecordField;
