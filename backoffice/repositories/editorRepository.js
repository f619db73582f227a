import axios from 'axios';
import { createTaskQueue } from '../../utils/tasks';

// Long enough for a cold start followed by the largest import.
const TIMEOUT_MS = 60 * 1000;

const MESSAGES_BY_CODE = {
  invalid_key: 'That key isn’t valid. It may have been revoked.',
  role_not_allowed: 'That key can only post wait times.',
  resort_not_owned: 'Your key doesn’t cover that resort.',
  version_conflict: 'Someone else changed this first. Check it and try again.',
  rate_limited: 'Too many requests. Wait a minute and try again.',
  body_too_large: 'That is too much to save at once.',
  storage_full: 'The catalog is full. Tell whoever runs the server.',
};

/** `message` is in the user's words. `code`, `fieldErrors` and `changedBy` are the server's, if it sent any. */
class RequestError extends Error {
  constructor(cause) {
    const { code, fieldErrors, changedBy } = cause.response?.data?.error ?? {};
    const fallbackMessage = cause.response
      ? 'The server had a problem. Try again.'
      : 'Can’t reach the server. Check your connection and try again.';
    super(
      fieldErrors
        ? Object.values(fieldErrors)[0]
        : (MESSAGES_BY_CODE[code] ?? fallbackMessage),
      { cause },
    );
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.changedBy = changedBy;
  }
}

/** Calls the editor API of the function that served this page. Failures are RequestErrors. */
export const createEditorRepository = key => {
  const client = axios.create({
    baseURL: `${location.pathname.replace(/\/$/, '')}/api`,
    timeout: TIMEOUT_MS,
    // Encoded so that a mistyped key is still a valid header value.
    headers: { Authorization: `Bearer ${encodeURIComponent(key)}` },
  });
  client.interceptors.response.use(
    response => response.data,
    error => Promise.reject(new RequestError(error)),
  );
  // Crowd words have no version, so only their order makes the last choice win.
  const crowdWordQueue = createTaskQueue();
  return {
    fetchWorkspace: () => client.get('workspace'),
    saveChanges: changes => client.post('changes', { changes }),
    saveCrowdWord: (parkId, crowd) =>
      crowdWordQueue.enqueue(() => client.post('crowdWord', { parkId, crowd })),
  };
};
