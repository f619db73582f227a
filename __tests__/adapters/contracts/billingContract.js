/**
 * A store account that has bought nothing. Each method may return a promise.
 *
 * @typedef {object} BillingSandbox
 * @property {string} productId
 * @property {() => import('../../../adapters/BillingService').BillingService} createService
 *   Creates the adapter, as a new process does.
 * @property {() => number} now The store's time.
 * @property {(outcome: 'cancelled' | 'refused') => void} setPurchaseOutcome
 *   Until it is called, purchases are approved.
 * @property {() => void} expirePurchase
 * @property {() => void} eraseAppData Erases the app's records, but not the account.
 */

/** @param {() => BillingSandbox} createSandbox Called before each test. */
export const describeBillingContract = createSandbox =>
  describe('BillingService contract', () => {
    let billing;
    let sandbox;

    const restartService = async () => {
      billing = await sandbox.createService();
    };

    beforeEach(async () => {
      sandbox = await createSandbox();
      await restartService();
    });

    test.each(['getPlan', 'restore'])(
      '%s resolves the free plan without a purchase',
      async method => {
        expect(await billing[method]()).toMatchObject({
          plan: 'free',
          proExpiresAt: null,
        });
      },
    );

    test('the offer is null, or a price with its period', async () => {
      const { offer } = await billing.getPlan();
      expect([
        null,
        {
          price: expect.stringMatching(/\p{Nd}/u),
          period: expect.stringMatching(/^(year|month)$/),
        },
      ]).toContainEqual(offer);
    });

    describe.each(['cancelled', 'refused'])('a %s purchase', outcome => {
      beforeEach(async () => {
        await sandbox.setPurchaseOutcome(outcome);
      });

      test('rejects with its code', async () => {
        await expect(billing.purchase(sandbox.productId)).rejects.toMatchObject(
          {
            code: outcome,
          },
        );
      });

      test('leaves the free plan', async () => {
        await Promise.allSettled([billing.purchase(sandbox.productId)]);
        expect(await billing.getPlan()).toMatchObject({ plan: 'free' });
      });
    });

    describe('an approved purchase', () => {
      let status;

      beforeEach(async () => {
        status = await billing.purchase(sandbox.productId);
      });

      test('resolves Pro with an expiry in the future', async () => {
        expect(status.plan).toBe('pro');
        expect(Date.parse(status.proExpiresAt)).toBeGreaterThan(
          await sandbox.now(),
        );
      });

      test('has an ISO 8601 expiry', () => {
        expect(new Date(status.proExpiresAt).toISOString()).toBe(
          status.proExpiresAt,
        );
      });

      test('is reported by getPlan', async () => {
        expect(await billing.getPlan()).toMatchObject(status);
      });

      test('is reported after a restart, although the app stored nothing', async () => {
        await restartService();
        expect(await billing.getPlan()).toMatchObject(status);
      });

      describe('after the app’s data is erased', () => {
        beforeEach(async () => {
          await sandbox.eraseAppData();
          await restartService();
        });

        test('is resolved by restore', async () => {
          expect(await billing.restore()).toMatchObject(status);
        });

        test('is reported by getPlan once restored', async () => {
          await billing.restore();
          expect(await billing.getPlan()).toMatchObject(status);
        });
      });

      describe('when it expires', () => {
        test('each listener receives the free plan', async () => {
          const listeners = [jest.fn(), jest.fn()];
          listeners.forEach(listener => billing.onChange(listener));
          await sandbox.expirePurchase();
          for (const listener of listeners) {
            expect(listener).toHaveBeenLastCalledWith(
              expect.objectContaining({ plan: 'free' }),
            );
          }
        });

        test('an unsubscribed listener is not called', async () => {
          const listener = jest.fn();
          const unsubscribe = billing.onChange(listener);
          unsubscribe();
          await sandbox.expirePurchase();
          expect(listener).not.toHaveBeenCalled();
        });

        test.each(['getPlan', 'restore'])(
          '%s resolves the free plan after a restart',
          async method => {
            await sandbox.expirePurchase();
            await restartService();
            expect(await billing[method]()).toMatchObject({ plan: 'free' });
          },
        );
      });
    });
  });
