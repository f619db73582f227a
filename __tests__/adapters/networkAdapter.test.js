import { MINUTE_MS } from '../../functions/contract/calendarDates';
import { advanceTime } from '../entries/appLifecycle';
import { createNativePhone } from '../entries/nativePhone';

let listener;
let phone;
let unsubscribe;

const changeConnections = async connectionTypes => {
  for (const connectionType of connectionTypes) {
    await phone.network.changeConnection(connectionType);
  }
};

beforeEach(() => {
  listener = jest.fn();
  phone = createNativePhone(() => {
    const { network } = require('../../adapters/networkAdapter');
    unsubscribe = network.onReconnect(listener);
  });
});

test.each([
  ['wifi', [], 0],
  ['unknown', ['wifi'], 0],
  ['wifi', ['cellular'], 0],
  ['wifi', ['none'], 0],
  ['none', ['wifi'], 1],
  ['none', ['unknown', 'wifi'], 1],
  ['wifi', ['none', 'cellular', 'wifi'], 1],
  ['wifi', ['none', 'wifi', 'none', 'wifi'], 2],
])(
  'a start on %s followed by %j calls the listener %i times',
  async (initialType, laterTypes, expectedCount) => {
    phone.network.connectionType = initialType;
    await phone.app.open();
    await changeConnections(laterTypes);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

test('unsubscribe stops the calls', async () => {
  await phone.app.open();
  unsubscribe();
  await changeConnections(['none', 'wifi']);
  expect(listener).not.toHaveBeenCalled();
});

test('sends no reachability request', async () => {
  await phone.app.open();
  await changeConnections(['none', 'wifi']);
  await advanceTime(5 * MINUTE_MS);
  expect(phone.network.fetchedUrls).toEqual([]);
});
