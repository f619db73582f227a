import axios from 'axios';
import { createTaskQueue } from '../../utils/tasks';

// Long enough for a cold start followed by the largest import.
const TIMEOUT_MS = 60 * 1000;

const MESSAGES_BY_CODE = {
  invalid_key: 'That key isn’t valid. It may have been revoked.',
  role_not_allowed: 'That key can only post wait times.',
  resort_not_owned: 'Your key doesn’t cover that resort.',
  version_conflict: 'Someone else changed this first. Check it and try again.',
  unknown_change: 'That change is too old to undo.',
  rate_limited: 'Too many requests. Wait a minute and try again.',
  body_too_large: 'That is too much to save at once.',
  storage_full: 'The catalog is full. Tell whoever runs the server.',
};

// A write may be stored although its response never arrives.
const describeNetworkFailure = ({ config }) =>
  config?.method === 'post'
    ? 'Can’t reach the server, so this may or may not be saved. Check your connection and try again.'
    : 'Can’t reach the server. Check your connection and try again.';

/** `message` is in the user's words. `code`, `fieldErrors` and other `details` are the server's, if it sent any. */
class RequestError extends Error {
  constructor(cause) {
    const { code, fieldErrors, ...details } = cause.response?.data?.error ?? {};
    const fallbackMessage = cause.response
      ? 'The server had a problem. Try again.'
      : describeNetworkFailure(cause);
    super(
      fieldErrors
        ? Object.values(fieldErrors)[0]
        : (MESSAGES_BY_CODE[code] ?? fallbackMessage),
      { cause },
    );
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.details = details;
    // The page checks a save first, so these usually mean that its records are out of date.
    this.mayBeOutdated = ['version_conflict', 'invalid_record'].includes(code);
  }
}

/** Calls the editor API of the function that served this page. Failures are RequestErrors. */
export const createEditorRepository = key => {
  const client = axios.create({
    baseURL: `${location.pathname.replace(/\/$/, '')}/api`,
    timeout: TIMEOUT_MS,
    // Encoded so that a mistyped key is still a valid header value.
    headers: { Authorization: `Bearer ${encodeURIComponent(key)}` },
    validateStatus: status => status === 200 || status === 304,
  });
  client.interceptors.response.use(null, error =>
    Promise.reject(new RequestError(error)),
  );

  // The browser's cache cannot revalidate these, as they are sent with no-store.
  const lastResponses = new Map();
  const fetchBody = async (url, signal) => {
    const lastResponse = lastResponses.get(url);
    const response = await client.get(url, {
      signal,
      headers: { 'If-None-Match': lastResponse?.headers.etag },
    });
    if (response.status === 304) {
      const serverTime = new Date(response.headers.date).toISOString();
      return { ...lastResponse.data, serverTime };
    }
    lastResponses.set(url, response);
    return response.data;
  };
  const postBody = async (url, body) => (await client.post(url, body)).data;

  // Crowd words have no version, so only their order makes the last choice win.
  const crowdWordQueue = createTaskQueue();
  return {
    fetchWorkspace: signal => fetchBody('workspace?hours=current', signal),
    fetchPastHours: async signal =>
      (await fetchBody('pastHours', signal)).hoursExceptions,
    fetchRecentChanges: (before, signal) =>
      fetchBody(
        before ? `recentChanges?before=${before}` : 'recentChanges',
        signal,
      ),
    saveChanges: changes => postBody('changes', { changes }),
    undoChange: ({ changeId, skipChanged }) =>
      postBody('undo', { changeId, skipChanged }),
    saveCrowdWord: ({ parkId, crowd }) =>
      crowdWordQueue.enqueue(() => postBody('crowdWord', { parkId, crowd })),
  };
};
