import { refreshParkData } from '../../store/catalogThunks';
import { deletePass, savePass } from '../../store/ledgerThunks';
import { receiveEarlyClose } from '../../store/notificationThunks';
import {
  refreshPermissions,
  setReminderEnabled,
} from '../../store/permissionThunks';
import { eraseAllData } from '../../store/storageThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import { checkOnProperty } from '../../store/visitReminderThunks';
import { findById, subtractItems } from '../../utils/collections';
import { buildPassFields, buildVisit, TODAY } from '../support/builders';
import { LAKESIDE_POSITION } from '../support/testCatalog';
import { flushListeners, launchPhone, logVisits } from '../support/testPhone';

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

test.each([
  ['a restart', () => phone.launchApp()],
  [
    'a change of time zone',
    () => {
      phone.utcOffset = -420;
      return phone.setClock(TODAY, '12:01');
    },
  ],
])(
  '%s re-arms every reminder, and doubles none',
  async (_name, causeChange) => {
    const previousPending = listPending();
    await causeChange();
    expect(listPending()).toEqual(previousPending);
    expect(subtractItems(listPending(), previousPending)).toHaveLength(7);
  },
);

test('saving a visit does not read the system’s notifications', async () => {
  const listScheduled = jest.spyOn(phone.adapters.notifications, 'listPending');
  await phone.dispatch(logVisits([buildVisit()]));
  expect(listScheduled).not.toHaveBeenCalled();
});

test('a fired reminder for two people is corrected when one’s pass is deleted', async () => {
  await phone.dispatch(purchasePro());
  await phone.dispatch(
    savePass(
      buildPassFields({
        id: 'second',
        tierId: 'silver',
        holderId: 'sam',
        holderName: 'Sam',
      }),
    ),
  );
  await phone.setClock('2026-12-10', '10:00');
  await phone.dispatch(deletePass('pass'));
  expect(findById(listDisplayed(), 'renewal:2027-01-09')).toMatchObject({
    body: 'The term ends on Jan 9, 2027 for Silver.',
    link: 'gateworth://pass/second',
    isSilent: true,
  });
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

  test('pushed at 00:05 waits until 08:00', async () => {
    await phone.setClock('2026-10-02', '00:05');
    await phone.dispatch(
      receiveEarlyClose({
        parkId: 'castle',
        date: '2026-10-02',
        close: '16:00',
      }),
    );
    expect(listDisplayed()).toEqual([]);
    await phone.setClock('2026-10-02', '08:00');
    expect(listDisplayed()).toMatchObject([
      { body: 'It closes at 4:00 PM on Fri, Oct 2.' },
    ]);
  });

  test('is replaced, and alerts again, when the close moves', async () => {
    await phone.setClock('2026-10-02', '09:00');
    phone.parkDayExceptions['castle 2026-10-02'] = { close: '14:00' };
    await phone.dispatch(refreshParkData());
    expect(
      listDisplayed().map(({ body, isSilent }) => [body, isSilent]),
    ).toEqual([['It closes at 2:00 PM on Fri, Oct 2.', undefined]]);
  });

  test('is removed from the screen once it is withdrawn', async () => {
    await phone.setClock('2026-10-02', '09:00');
    phone.parkDayExceptions = {};
    await phone.dispatch(refreshParkData());
    expect(listDisplayed()).toEqual([]);
  });

  test('has no alert when the toggle is turned on after the close', async () => {
    await phone.dispatch(setReminderEnabled('notifyEarlyClose', false));
    await phone.setClock('2026-10-02', '21:30');
    await phone.dispatch(setReminderEnabled('notifyEarlyClose', true));
    expect([...listDisplayed(), ...listPending('early-close')]).toEqual([]);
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
        link: `gateworth://pass/pass/visit/${TODAY}/castle`,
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

  describe('with its "Log it" action', () => {
    let pressAction;

    beforeEach(async () => {
      await phone.dispatch(checkOnProperty(LAKESIDE_POSITION));
      const [reminder] = listDisplayed();
      pressAction = () =>
        phone.dispatch(() =>
          phone.adapters.notifications.pressAction(reminder),
        );
    });

    test('confirms with the new total, from a background start', async () => {
      phone.startRuntime();
      await pressAction();
      expect(listDisplayed()).toMatchObject([
        {
          title: 'Logged: Castle Park, $169',
          body: 'Gold has recovered $169 of $800.',
        },
      ]);
    });

    test('makes one visit when pressed twice', async () => {
      await Promise.all([pressAction(), pressAction()]);
      expect(phone.getRecords().ledgers.pass.visits).toHaveLength(1);
    });

    test('logs the day on which it fired when pressed the next morning', async () => {
      await phone.setClock('2026-10-02', '07:00');
      await pressAction();
      expect(phone.getRecords().ledgers.pass.visits).toMatchObject([
        { date: TODAY },
      ]);
    });

    test('says so when the write fails', async () => {
      phone.device.setState({ failsWrites: true });
      await pressAction();
      expect(listDisplayed()).toMatchObject([
        { title: 'Your visit wasn’t logged' },
      ]);
    });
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

test('a park that is shut for the day has an alert', async () => {
  phone.parkDayExceptions[`castle ${TODAY}`] = { closed: true };
  await phone.dispatch(refreshParkData());
  expect(listDisplayed()).toMatchObject([{ title: 'Castle Park is closed' }]);
});
