import { setTimeout as sleep } from 'node:timers/promises';

// 'disconnect' fires in a forked process when its parent exits.
const STOP_EVENTS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect'];

/** Resolves when `signal` aborts, or after `timeoutMs`. */
export const waitForAbort = (signal, timeoutMs) =>
  sleep(timeoutMs, undefined, { signal }).catch(() => {});

/**
 * Runs `main(signal)` and exits. Ctrl-C aborts `signal` instead of ending the
 * process, so that `main` can clean up. A failure prints only its message.
 */
export const runMain = async main => {
  const controller = new AbortController();
  for (const eventName of STOP_EVENTS) {
    process.on(eventName, () => controller.abort());
  }
  try {
    await main(controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) {
      console.error(error.message);
      process.exitCode = 1;
    }
  }
  process.exit();
};
