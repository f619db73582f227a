import { useSelector } from 'react-redux';
import ParkField from '../components/catalog/ParkField';
import AppText from '../components/common/AppText';
import CheckboxRow from '../components/common/CheckboxRow';
import ChipField from '../components/common/ChipField';
import DateField from '../components/common/DateField';
import FormFrame from '../components/common/FormFrame';
import IconButton from '../components/common/IconButton';
import Notice from '../components/common/Notice';
import NoteField from '../components/visits/NoteField';
import { useAction } from '../hooks/useAction';
import { useAdapters } from '../hooks/useAdapters';
import { useForm } from '../hooks/useForm';
import { useUndoToast } from '../hooks/useUndoToast';
import { isHousehold } from '../services/passes/holderService';
import { listHolderOptions } from '../services/passes/passPresenter';
import { MAX_NOTE_LENGTH } from '../services/records/recordSchemas';
import {
  listPlannableParkOptions,
  listPlannedVisitWarnings,
} from '../services/visits/plannedVisitPresenter';
import { createRecordId, selectViewContext } from '../store/contexts';
import { dropPlannedVisit, savePlannedVisit } from '../store/ledgerThunks';
import { findById } from '../utils/collections';
import { useToast } from '../utils/useToast';

/** Plans a day or, with `plannedVisitId`, edits a planned one. */
const PlanVisitScreen = ({ navigation, route }) => {
  const { plannedVisitId, date, parkIds, holderIds } = route.params;
  const { DateInput } = useAdapters();
  const runAction = useAction();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const context = useSelector(selectViewContext);
  const { holders } = context;
  const savedPlan = findById(context.plannedVisits, plannedVisitId);
  const form = useForm(
    () =>
      savedPlan ?? {
        id: createRecordId(),
        date,
        parkIds,
        holderIds:
          holderIds?.length > 0 ? holderIds : holders.map(({ id }) => id),
        hasReservation: false,
        note: '',
      },
  );
  const { values } = form;
  const warnings = listPlannedVisitWarnings(context, values);

  const submitPlan = () =>
    form.submitThunk({
      thunk: savePlannedVisit(values),
      onSaved: () => {
        showToast({ message: 'Day planned' });
        navigation.popToTop();
      },
    });

  const dropPlan = () =>
    runAction(dropPlannedVisit(plannedVisitId), () =>
      showUndoToast('Plan dropped', savePlannedVisit(savedPlan)),
    );

  return (
    <FormFrame
      title={savedPlan ? 'Edit plan' : 'Plan this day'}
      headerActions={
        savedPlan && (
          <IconButton
            label="Drop plan"
            icon="trash-outline"
            onPress={dropPlan}
          />
        )
      }
      form={form}
      saveLabel="Save plan"
      onSave={submitPlan}
      onBack={navigation.goBack}
    >
      <DateField
        DateInput={DateInput}
        label="Date"
        {...form.getFieldProps('date')}
      />
      <ParkField
        label="Parks"
        options={listPlannableParkOptions(context, values.parkIds)}
        {...form.getFieldProps('parkIds')}
      />
      {isHousehold(context) && (
        <ChipField
          label="Who is going"
          options={listHolderOptions(holders)}
          {...form.getFieldProps('holderIds')}
        />
      )}
      {warnings.length > 0 && (
        <Notice tone="warning" message={warnings.join(' ')} />
      )}
      <CheckboxRow
        label="Reservation made"
        isChecked={values.hasReservation}
        onChange={hasReservation => form.changeValues({ hasReservation })}
      />
      <NoteField maxLength={MAX_NOTE_LENGTH} {...form.getFieldProps('note')} />
      <AppText variant="caption">
        A plan stays on this phone, and counts toward nothing until you log it.
      </AppText>
    </FormFrame>
  );
};

export default PlanVisitScreen;
