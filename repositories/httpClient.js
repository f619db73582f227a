import axios from 'axios';
import axiosRetry from 'axios-retry';

const REQUEST_TIMEOUT_MS = 10000;

// axios's own `timeout` arrives as a plain network error on Android.
const startTimeout = config => {
  const controller = new AbortController();
  return {
    ...config,
    signal: controller.signal,
    timeoutId: Number(setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)),
  };
};

/** Returns a function that sends an axios request with a timeout and one retry. */
export const createHttpClient = serverConfig => {
  const client = axios.create({
    ...serverConfig,
    validateStatus: status => (status >= 200 && status < 300) || status === 304,
  });
  client.interceptors.request.use(startTimeout);
  client.interceptors.response.use(
    response => {
      clearTimeout(response.config.timeoutId);
      return response;
    },
    error => {
      clearTimeout(error.config?.timeoutId);
      throw error;
    },
  );
  axiosRetry(client, {
    retries: 1,
    retryCondition: error => !error.response || error.response.status >= 500,
    // The default honors Retry-After, which would stall the request queue.
    retryDelay: () => 0,
  });
  return client.request;
};
