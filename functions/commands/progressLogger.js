const LOG_INTERVAL_MS = 2000;

/** Returns a function that prints a message to standard error, at most once per interval. */
export const createProgressLogger = () => {
  let loggedAt = 0;
  return message => {
    if (Date.now() - loggedAt >= LOG_INTERVAL_MS) {
      loggedAt = Date.now();
      console.error(message);
    }
  };
};
