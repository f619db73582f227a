/**
 * @typedef {object} PlanStatus
 * @property {'free' | 'pro'} plan
 * @property {string | null} proExpiresAt ISO 8601 timestamp.
 */

/**
 * The only source of the Pro plan. No vendor implements it, so the release
 * entry passes `billing: null`.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<PlanStatus>} getPlan
 * @property {(productId: string) => Promise<PlanStatus>} purchase
 *   Rejects with an Error whose `code` is 'cancelled' or 'refused'.
 * @property {() => Promise<PlanStatus>} restore
 * @property {(listener: (status: PlanStatus) => void) => () => void} onChange
 *   Returns the unsubscribe function.
 */
