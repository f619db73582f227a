import { Fragment, useState } from 'react';
import AppText from '../../components/common/AppText';
import ChipField from '../../components/common/ChipField';
import Dialog from '../../components/common/Dialog';
import { formatWeekdayDate } from '../../utils/dateFormats';
import { describeDates } from '../services/fieldPresenter';
import DialogButtons from './DialogButtons';

const ONE_NIGHT_OPTIONS = [
  { value: 'none', label: 'Blocked' },
  { value: 'all', label: 'Allowed' },
];
const OPTIONS = [...ONE_NIGHT_OPTIONS, { value: 'some', label: 'Some nights' }];

/** Asks, with no default, on which of an event's added `dates` each of `tiers` is valid. */
const AddedNightsDialog = ({
  question: { dates, tiers },
  onAnswer,
  onCancel,
}) => {
  const [choices, setChoices] = useState({});
  const [allowedNights, setAllowedNights] = useState({});

  const changeNights = (tierId, nights) =>
    setAllowedNights({ ...allowedNights, [tierId]: nights });

  const changeChoice = (tierId, choice) => {
    setChoices({ ...choices, [tierId]: choice });
    changeNights(tierId, choice === 'all' ? dates : []);
  };

  const footer = (
    <DialogButtons
      label="Save"
      disabled={tiers.some(({ id }) => !choices[id])}
      onConfirm={() => onAnswer(allowedNights)}
      onCancel={onCancel}
    />
  );
  return (
    <Dialog title="Which passes get in?" footer={footer} onClose={onCancel}>
      <AppText isCentered>
        You added {describeDates(dates)}. Choose for each pass that skips some
        nights.
      </AppText>
      {tiers.map(({ id, name }) => (
        <Fragment key={id}>
          <ChipField
            label={name}
            options={dates.length > 1 ? OPTIONS : ONE_NIGHT_OPTIONS}
            value={choices[id]}
            onChange={choice => changeChoice(id, choice)}
          />
          {choices[id] === 'some' && (
            <ChipField
              label={`${name} is allowed on`}
              options={dates.map(date => ({
                value: date,
                label: formatWeekdayDate(date),
              }))}
              value={allowedNights[id]}
              onChange={nights => changeNights(id, nights)}
            />
          )}
        </Fragment>
      ))}
    </Dialog>
  );
};

export default AddedNightsDialog;
