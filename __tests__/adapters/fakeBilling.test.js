import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createSimulatedDevice } from '../../dev/fakes/simulatedDevice';
import { getPartKey } from '../../services/records/storedValueService';
import { describeBillingContract } from './contracts/billingContract';

const SETTINGS_KEY = getPartKey('settings');
const PRODUCT_ID = 'pro';
const clock = { now: () => Date.parse('2026-10-01T16:00:00Z') };

const formatSettings = data => JSON.stringify({ version: 1, data });

const createInstallStorage = () =>
  createMemoryStorage({
    [SETTINGS_KEY]: formatSettings({ installId: 'first' }),
  });

describeBillingContract(() => {
  const device = createSimulatedDevice();
  const storage = createInstallStorage();
  let billing;
  return {
    productId: PRODUCT_ID,
    now: clock.now,
    createService: () => {
      billing = createFakeBilling({ storage, clock, device });
      return billing;
    },
    setPurchaseOutcome: purchaseOutcome => device.setState({ purchaseOutcome }),
    expirePurchase: () => billing.lapsePlan(),
    eraseAppData: () =>
      storage.setItem(SETTINGS_KEY, formatSettings({ installId: 'second' })),
  };
});

describe('the fake', () => {
  let billing;
  let storage;

  beforeEach(() => {
    storage = createInstallStorage();
    billing = createFakeBilling({ storage, clock });
  });

  test('offers a year for $14.99', async () => {
    const { offer } = await billing.getPlan();
    expect(offer).toEqual({ price: '$14.99', period: 'year' });
  });

  test('keeps a purchase when storage cannot be written', async () => {
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await billing.purchase(PRODUCT_ID);
    expect(await billing.getPlan()).toMatchObject({ plan: 'pro' });
  });

  test('reports the free plan between an erase and a restore', async () => {
    await billing.purchase(PRODUCT_ID);
    await storage.removeMany([SETTINGS_KEY]);
    expect(await billing.getPlan()).toMatchObject({ plan: 'free' });
  });

  test('keeps the stored plan of an install that has no purchase', async () => {
    const status = { plan: 'pro', proExpiresAt: '2027-01-01T00:00:00.000Z' };
    await storage.setItem(SETTINGS_KEY, formatSettings(status));
    expect(await billing.getPlan()).toMatchObject(status);
  });
});
