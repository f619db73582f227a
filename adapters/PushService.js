/**
 * @typedef {object} EarlyClose
 * @property {string} parkId
 * @property {string} date `YYYY-MM-DD` in park time.
 * @property {string} close `HH:mm` in park time.
 */

/**
 * Remote early-close alerts. No vendor implements it, so the release entry
 * passes `push: null`. An implementation must pass
 * __tests__/adapters/contracts/pushContract.js.
 *
 * @typedef {object} PushService
 * @property {(installId: string) => Promise<void>} register
 * @property {(kind: 'earlyClose', isEnabled: boolean) => Promise<void>} setEnabled
 * @property {(handler: (earlyClose: EarlyClose) => void) => () => void} onEarlyClose
 *   Returns the unsubscribe function.
 */
