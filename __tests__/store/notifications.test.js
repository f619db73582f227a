import { refreshParkData } from '../../store/catalogThunks';
import { deletePass, logVisits, savePass } from '../../store/ledgerThunks';
import { checkOnProperty } from '../../store/notificationThunks';
import {
  refreshPermissions,
  setReminderEnabled,
} from '../../store/permissionThunks';
import { eraseAllData } from '../../store/storageThunks';
import { buildPassFields, buildVisit, TODAY } from '../support/builders';
import { LAKESIDE_POSITION } from '../support/testCatalog';
import { flushListeners, launchPhone } from '../support/testPhone';

jest.useFakeTimers();

let phone;

const listPending = (idPrefix = '') =>
  phone.device
    .getState()
    .pendingNotifications.filter(({ id }) => id.startsWith(idPrefix));
const listDisplayed = () => phone.device.getState().displayedNotifications;
const dismissDisplayed = () =>
  phone.device.setState({ displayedNotifications: [] });

beforeEach(async () => {
  phone = await launchPhone({
    deviceState: { notificationPermission: 'granted' },
  });
  await phone.dispatch(savePass(buildPassFields()));
});

test('a restart leaves the same pending notifications untouched', async () => {
  const { pendingNotifications } = phone.device.getState();
  await phone.launchApp();
  expect(pendingNotifications).toHaveLength(6);
  expect(phone.device.getState().pendingNotifications).toBe(
    pendingNotifications,
  );
});

test.each([
  ['deleting the pass', deletePass('pass')],
  ['erasing', eraseAllData()],
])('%s leaves none pending or displayed', async (_name, thunk) => {
  await phone.setClock('2026-10-17', '10:00');
  expect(listDisplayed()).toHaveLength(1);
  await phone.dispatch(thunk);
  expect([...listPending(), ...listDisplayed()]).toEqual([]);
});

test('a toggle cancels only its own kind', async () => {
  await phone.dispatch(setReminderEnabled('notifyPerks', false));
  expect(listPending().map(({ id }) => id)).toEqual(['renewal:2027-01-09']);
});

describe('an early close tomorrow', () => {
  beforeEach(async () => {
    phone.parkDayExceptions['castle 2026-10-02'] = { close: '17:00' };
    await phone.dispatch(refreshParkData());
  });

  test('is not pushed after its local alert', async () => {
    await phone.setClock('2026-10-02', '08:00');
    expect(listDisplayed()).toMatchObject([
      { title: 'Castle Park closes early' },
    ]);
    dismissDisplayed();
    await phone.launchApp();
    expect(listDisplayed()).toEqual([]);
  });

  test('has no local alert after its push', async () => {
    await phone.setClock('2026-10-02', '06:00');
    await phone.dispatch(refreshParkData());
    expect(listDisplayed()).toMatchObject([
      { link: 'gateworth://park/castle' },
    ]);
    expect(listPending('early-close')).toEqual([]);
  });

  test('has no alert once it is withdrawn', async () => {
    expect(listPending('early-close')).toHaveLength(1);
    phone.parkDayExceptions = {};
    await phone.dispatch(refreshParkData());
    expect(listPending('early-close')).toEqual([]);
  });
});

describe('the on-property reminder', () => {
  beforeEach(() =>
    phone.dispatch(setReminderEnabled('notifyOnProperty', true)),
  );

  test('links to the pass and the day on which it fired', async () => {
    phone.device.setState({ position: LAKESIDE_POSITION });
    await flushListeners();
    await phone.setClock('2026-10-02', '07:00');
    expect(listDisplayed()).toMatchObject([
      {
        title: "Log today's visit?",
        link: `gateworth://pass/pass/visit/${TODAY}`,
      },
    ]);
  });

  test('fires once a day, across a restart', async () => {
    await phone.dispatch(checkOnProperty(LAKESIDE_POSITION));
    dismissDisplayed();
    phone.startRuntime();
    await phone.dispatch(checkOnProperty(LAKESIDE_POSITION));
    expect(listDisplayed()).toEqual([]);
  });

  test('fires from a background start, before the store has loaded', async () => {
    phone.startRuntime();
    await phone.dispatch(checkOnProperty(LAKESIDE_POSITION));
    expect(listDisplayed()).toHaveLength(1);
  });

  test('keeps a visit saved while it waits for the position', async () => {
    phone.adapters.location.getPosition = async () => {
      await phone.runtime.store.dispatch(
        logVisits([buildVisit({ date: '2026-09-01' })]),
      );
      return LAKESIDE_POSITION;
    };
    await phone.dispatch(checkOnProperty());
    await phone.launchApp();
    expect(phone.getRecords().ledgers.pass.visits).toHaveLength(1);
  });

  test('is withdrawn once the visit is logged', async () => {
    await phone.dispatch(checkOnProperty(LAKESIDE_POSITION));
    await phone.dispatch(logVisits([buildVisit()]));
    expect(listDisplayed()).toEqual([]);
  });

  test('stores no position', async () => {
    await phone.dispatch(checkOnProperty({ lat: 28.401234, lon: -81.561234 }));
    expect([...phone.storage.values.values()].join()).not.toMatch(
      /28\.4012|81\.5612/,
    );
  });

  test('is the only setting that denied location turns off', async () => {
    const { settings } = phone.getRecords();
    phone.device.setState({ locationPermission: 'denied' });
    await phone.dispatch(refreshPermissions());
    expect(phone.getRecords().settings).toEqual({
      ...settings,
      notifyOnProperty: false,
    });
  });
});

test('with no push service, an early close learned at noon is announced', async () => {
  phone.adapterOverrides = { push: null };
  phone.parkDayExceptions[`castle ${TODAY}`] = { close: '17:00' };
  await phone.launchApp();
  await phone.setClock(TODAY, '12:01');
  expect(listDisplayed()).toMatchObject([
    { title: 'Castle Park closes early' },
  ]);
});

test('location is not monitored while notifications are denied', async () => {
  await phone.dispatch(setReminderEnabled('notifyOnProperty', true));
  const setMonitoring = jest.spyOn(phone.adapters.location, 'setMonitoring');
  phone.device.setState({ notificationPermission: 'denied' });
  await phone.dispatch(refreshPermissions());
  expect(setMonitoring).toHaveBeenLastCalledWith(false);
});
