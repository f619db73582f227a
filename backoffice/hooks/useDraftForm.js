import { useState } from 'react';
import {
  describeConflict,
  listChangedFields,
  rebaseValues,
} from '../services/draftService';
import { useCatalogSubmission } from './useCatalogSubmission';
import { useWorkspace } from './useWorkspace';

/**
 * A form over the catalog as it was when the form opened, `baseIndex`. After a version
 * conflict it is rebased: typed values stay, the others become the newer ones, and the
 * failure lists what changed, by `describeField(name, newerValue)`.
 */
export const useDraftForm = ({ createValues, describeField }) => {
  const { index } = useWorkspace();
  const [base, setBase] = useState(() => ({
    index,
    values: createValues(index),
  }));
  const [values, setValues] = useState(base.values);
  const [conflict, setConflict] = useState(null);
  const isDirty = listChangedFields(base.values, values).length > 0;
  const submission = useCatalogSubmission(isDirty);

  const isConflict = submission.failure?.code === 'version_conflict';
  if (isConflict && conflict?.cause !== submission.failure) {
    const latestValues = createValues(index);
    const descriptions = listChangedFields(base.values, latestValues).map(
      name => describeField(name, latestValues[name]),
    );
    setConflict({
      cause: submission.failure,
      message: describeConflict(descriptions, submission.failure.changedBy),
    });
    setValues(rebaseValues(base.values, values, latestValues));
    setBase({ index, values: latestValues });
  }

  const changeValues = changes => {
    setValues(current => ({ ...current, ...changes }));
    submission.clearErrors(Object.keys(changes));
  };

  // An error in a related record has no field to appear under.
  const [, message] =
    Object.entries(submission.errors).find(
      ([path]) => !(path.split('.')[0] in values),
    ) ?? [];
  const failure = submission.failure ?? (message && { message });

  return {
    ...submission,
    failure: isConflict ? conflict : failure,
    baseIndex: base.index,
    values,
    isDirty,
    changeValues,
  };
};
