import { createBlockoutFormModel } from '../../backoffice/services/blockoutFormService';
import {
  changeDraftValues,
  createDraft,
  prepareSave,
} from '../../backoffice/services/draftService';
import { createRecordFormModel } from '../../backoffice/services/recordFormService';
import { createWorkspace, STORED_INDEX } from './storedRecords';

/** Returns the { model, draft } of a form in which `typedValues` were entered. Without `id` it adds a record. */
export const openForm = (type, id, typedValues, index = STORED_INDEX) => {
  const model =
    type === 'blockoutCalendars'
      ? createBlockoutFormModel()
      : createRecordFormModel(type, { idSuffix: 'abc' });
  return {
    model,
    draft: changeDraftValues(createDraft(model, index, id), typedValues),
  };
};

export const saveForm = (
  { model, draft },
  workspace = createWorkspace(),
  answers,
) => prepareSave(model, workspace, draft, answers);

export const submitForm = (type, id, typedValues) =>
  saveForm(openForm(type, id, typedValues));

/** The workspace after the editor Ana has saved `changes`. */
export const createWorkspaceAfter = changes =>
  createWorkspace({
    changes: changes.map(({ type, record, baseVersion }) => ({
      type,
      record: {
        ...record,
        version: baseVersion + 1,
        changedBy: 'Ana',
        changedAt: '2027-01-08T18:00:00.000Z',
      },
    })),
  });
