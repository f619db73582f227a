import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10000;

const isRetryable = error => !error.response || error.response.status >= 500;

/** Returns a function that sends an axios request with a timeout and one retry. */
export const createHttpClient = serverConfig => {
  const client = axios.create({
    ...serverConfig,
    validateStatus: status => (status >= 200 && status < 300) || status === 304,
  });

  // axios's own `timeout` arrives as a plain network error on Android.
  const sendOnce = async request => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request({ ...request, signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  };

  return async request => {
    try {
      return await sendOnce(request);
    } catch (error) {
      if (!isRetryable(error)) {
        throw error;
      }
      return sendOnce(request);
    }
  };
};
