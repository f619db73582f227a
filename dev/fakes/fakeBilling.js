import { addYears, toUtcDate } from '../../functions/contract/calendarDates';
import { getPartKey } from '../../services/records/storedValueService';

// Outside the app's records, so that it survives Erase all data as a store's does.
const PURCHASE_KEY = 'fakeBilling:purchase';

const OFFER = { price: '$14.99', period: 'year' };

/**
 * A BillingService that sells one year of Pro. A purchase belongs to an install
 * id. Any other install keeps the plan in its settings until it calls `restore`.
 */
export const createFakeBilling = ({ storage, clock, device }) => {
  const listeners = new Set();
  let latestPurchase = null;

  const readJson = async key => JSON.parse(await storage.getItem(key));

  const readInstall = async () => {
    const {
      installId,
      plan = 'free',
      proExpiresAt = null,
    } = (await readJson(getPartKey('settings')))?.data ?? {};
    return { installId, status: { plan, proExpiresAt } };
  };

  const readPurchase = async () => latestPurchase ?? readJson(PURCHASE_KEY);

  const savePurchase = async status => {
    const { installId } = await readInstall();
    latestPurchase = { installId, status };
    try {
      await storage.setItem(PURCHASE_KEY, JSON.stringify(latestPurchase));
    } catch {
      // A store's decision does not depend on the phone's free space.
    }
    return status;
  };

  return {
    getPlan: async () => {
      const install = await readInstall();
      const purchase = await readPurchase();
      const isOwner =
        Boolean(install.installId) && purchase?.installId === install.installId;
      return { ...(isOwner ? purchase.status : install.status), offer: OFFER };
    },
    restore: async () => {
      const { status } = (await readPurchase()) ?? (await readInstall());
      return savePurchase(status);
    },
    purchase: async productId => {
      const outcome = device?.getState().purchaseOutcome ?? 'approved';
      if (outcome !== 'approved') {
        throw Object.assign(
          new Error(`Purchase of ${productId} was ${outcome}`),
          { code: outcome },
        );
      }
      const timeOfDay = new Date(clock.now()).toISOString().slice(10);
      return savePurchase({
        plan: 'pro',
        proExpiresAt: addYears(toUtcDate(clock.now()), 1) + timeOfDay,
      });
    },
    onChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    lapsePlan: async () => {
      const status = await savePurchase({
        plan: 'free',
        proExpiresAt: new Date(clock.now()).toISOString(),
      });
      await Promise.all([...listeners].map(listener => listener(status)));
    },
  };
};
