import { addYears, toUtcDate } from '../../functions/contract/calendarDates';
import { SETTINGS_KEY } from '../../store/recordStorage';

/** A BillingService whose only record of the plan is the app's stored settings. */
export const createFakeBilling = ({ storage, clock, device }) => {
  const listeners = new Set();

  const readStoredPlan = async () => {
    const { plan = 'free', proExpiresAt = null } =
      JSON.parse(await storage.getItem(SETTINGS_KEY))?.data ?? {};
    return { plan, proExpiresAt };
  };

  return {
    getPlan: readStoredPlan,
    restore: readStoredPlan,
    purchase: async productId => {
      const outcome = device?.getState().purchaseOutcome ?? 'approved';
      if (outcome !== 'approved') {
        throw Object.assign(
          new Error(`Purchase of ${productId} was ${outcome}`),
          { code: outcome },
        );
      }
      const timeOfDay = new Date(clock.now()).toISOString().slice(10);
      return {
        plan: 'pro',
        proExpiresAt: addYears(toUtcDate(clock.now()), 1) + timeOfDay,
      };
    },
    onChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    lapsePlan: () =>
      Promise.all(
        [...listeners].map(listener =>
          listener({
            plan: 'free',
            proExpiresAt: new Date(clock.now()).toISOString(),
          }),
        ),
      ),
  };
};
