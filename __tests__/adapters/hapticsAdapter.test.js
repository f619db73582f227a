import { createNativePhone } from '../entries/nativePhone';

test.each([
  ['playImpact', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
])('%s plays %s', async (method, expectedType) => {
  const phone = createNativePhone(() =>
    require('../../adapters/hapticsAdapter'),
  );
  await phone.app.open();
  phone.app.exports.haptics[method]();
  expect(phone.haptics.playedTypes).toEqual([expectedType]);
});
