/**
 * @typedef {object} PlanStatus
 * @property {'free' | 'pro'} plan
 * @property {string | null} proExpiresAt ISO 8601 timestamp.
 */

/**
 * @typedef {object} Offer
 * @property {string} price The store's localized text, such as '$14.99'.
 * @property {'year' | 'month'} period
 */

/**
 * The only source of the Pro plan. No vendor implements it, so the release
 * entry passes `billing: null`. An implementation must pass
 * __tests__/adapters/contracts/billingContract.js.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<PlanStatus & { offer: Offer | null }>} getPlan
 *   `offer` is null when the store has no price.
 * @property {(productId: string) => Promise<PlanStatus>} purchase
 *   Rejects with an Error whose `code` is 'cancelled' or 'refused'.
 * @property {() => Promise<PlanStatus>} restore
 * @property {(listener: (status: PlanStatus) => void) => () => void} onChange
 *   Returns the unsubscribe function.
 */
