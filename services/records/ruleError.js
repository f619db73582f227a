import * as v from 'valibot';

/**
 * A refused change. The message is in the user's words. `field` names the form
 * field at fault, and `requiresPro` marks a refusal that Pro would lift.
 */
export class RuleError extends Error {
  constructor(message, { field, requiresPro = false } = {}) {
    super(message);
    this.field = field;
    this.requiresPro = requiresPro;
  }
}

/** Returns a `catch` handler that replaces any error with a RuleError. */
export const rejectWithMessage = message => () => {
  throw new RuleError(message);
};

/** Returns the normalized record, or throws RuleError for its first issue. */
export const validateRecord = (schema, record) => {
  const { success, output, issues } = v.safeParse(schema, record, {
    abortEarly: true,
  });
  if (!success) {
    throw new RuleError(issues[0].message, { field: issues[0].path[0].key });
  }
  return output;
};
