/**
 * A push backend with no install registered. Each method may return a promise.
 *
 * @typedef {object} PushSandbox
 * @property {import('../../../adapters/PushService').PushService} service
 * @property {(earlyClose: import('../../../adapters/PushService').EarlyClose) => void} sendEarlyClose
 *   Sends it to every subscribed install, and waits for the delivery.
 */

const EARLY_CLOSE = { parkId: 'epcot', date: '2026-10-01', close: '18:00' };

/** @param {() => PushSandbox} createSandbox Called before each test. */
export const describePushContract = createSandbox =>
  describe('PushService contract', () => {
    let handler;
    let push;
    let sandbox;
    let unsubscribe;

    beforeEach(async () => {
      sandbox = await createSandbox();
      push = sandbox.service;
      handler = jest.fn();
      unsubscribe = push.onEarlyClose(handler);
    });

    test('delivers nothing before register', async () => {
      await push.setEnabled('earlyClose', true);
      await sandbox.sendEarlyClose(EARLY_CLOSE);
      expect(handler).not.toHaveBeenCalled();
    });

    test('delivers nothing before setEnabled', async () => {
      await push.register('install-1');
      await sandbox.sendEarlyClose(EARLY_CLOSE);
      expect(handler).not.toHaveBeenCalled();
    });

    test('accepts setEnabled while register is pending', async () => {
      await Promise.all([
        push.register('install-1'),
        push.setEnabled('earlyClose', true),
      ]);
      await sandbox.sendEarlyClose(EARLY_CLOSE);
      expect(handler).toHaveBeenCalledTimes(1);
    });

    describe('when registered and enabled', () => {
      beforeEach(async () => {
        await push.register('install-1');
        await push.setEnabled('earlyClose', true);
      });

      test('delivers the park, date and closing time', async () => {
        await sandbox.sendEarlyClose(EARLY_CLOSE);
        expect(handler.mock.calls).toEqual([[EARLY_CLOSE]]);
      });

      test.each(['install-1', 'install-2'])(
        'delivers once after a second register with %s',
        async installId => {
          await push.register(installId);
          await sandbox.sendEarlyClose(EARLY_CLOSE);
          expect(handler).toHaveBeenCalledTimes(1);
        },
      );

      test('delivers nothing once disabled', async () => {
        await push.setEnabled('earlyClose', false);
        await sandbox.sendEarlyClose(EARLY_CLOSE);
        expect(handler).not.toHaveBeenCalled();
      });

      test('unsubscribe removes only its own handler', async () => {
        const otherHandler = jest.fn();
        push.onEarlyClose(otherHandler);
        unsubscribe();
        await sandbox.sendEarlyClose(EARLY_CLOSE);
        expect(handler).not.toHaveBeenCalled();
        expect(otherHandler).toHaveBeenCalledTimes(1);
      });
    });
  });
