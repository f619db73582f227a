import { buildParkDay } from '../../functions/contract/parkDays';
import { parseParkDays } from '../../repositories/catalogParser';
import { getAdmission } from '../../services/parks/admissionService';
import { describeParkDay } from '../../services/parks/parkDayPresenter';
import { findSchedule } from '../../services/parks/parkDayService';
import { refreshParkData } from '../../store/catalogThunks';
import { selectViewContext } from '../../store/contexts';
import { savePass } from '../../store/ledgerThunks';
import { selectCatalog, selectParkDays } from '../../store/selectors';
import { buildPass, buildPassFields, TODAY } from '../support/builders';
import { readFixture } from '../support/fixtures';
import { catalog, CATALOG_RECORDS } from '../support/testCatalog';
import { launchPhone, TestPhone } from '../support/testPhone';

jest.useFakeTimers();

const launchWithCatalog = async changes => {
  const phone = new TestPhone();
  phone.publishCatalog(changes);
  return phone.launchApp();
};

const changeFirst = (type, fields) => ({
  [type]: [
    { ...CATALOG_RECORDS[type][0], ...fields },
    ...CATALOG_RECORDS[type].slice(1),
  ],
});

test('an unknown event kind is read as "other"', async () => {
  const phone = await launchWithCatalog(
    changeFirst('events', { kind: 'concert' }),
  );
  expect(phone.select(selectCatalog).events.fright.kind).toBe('other');
});

test('an unknown perk category is read as "other"', async () => {
  const phone = await launchWithCatalog(
    changeFirst('perks', { category: 'spa' }),
  );
  expect(phone.select(selectCatalog).perks.parking.category).toBe('other');
});

describe('an unreadable record', () => {
  const changes = changeFirst('houses', { name: 7 });

  test('is skipped, and the others are read', async () => {
    const phone = await launchWithCatalog(changes);
    expect(Object.keys(phone.select(selectCatalog).houses)).toEqual([
      'asylum',
      'swamp',
      'attic',
    ]);
  });

  test('is reported', async () => {
    const phone = await launchWithCatalog(changes);
    expect(phone.adapters.crashReports.captureError).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'UnreadableCatalogRecordError' }),
    );
  });
});

test.each([
  ['time', { tierId: 'gold', date: TODAY, until: 'dusk' }],
  ['date', { tierId: 'gold', date: 'weekends' }],
  ['tier', { tierIds: ['gold'], date: TODAY }],
  ['shape', null],
])(
  'a blockout with an unreadable %s is never "allowed"',
  async (_field, blockout) => {
    const phone = await launchWithCatalog({ blockouts: [blockout] });
    expect(
      getAdmission(phone.select(selectCatalog), buildPass(), 'castle', TODAY)
        .status,
    ).toBe('unpublished');
  },
);

test('an unreadable blockout leaves other dates allowed', async () => {
  const phone = await launchWithCatalog({
    blockouts: [{ tierId: 'gold', date: '2026-10-02', until: 'dusk' }],
  });
  expect(
    getAdmission(phone.select(selectCatalog), buildPass(), 'castle', TODAY)
      .status,
  ).toBe('allowed');
});

test('an empty catalog does not replace a cached one', async () => {
  const phone = await launchPhone();
  phone.publishCatalog({ parks: [], tiers: [] });
  await phone.dispatch(refreshParkData());
  expect(phone.select(selectCatalog)).toEqual(catalog);
});

test('an unknown crowd word does not cost the day’s hours', () => {
  const parkDay = buildParkDay(catalog.parks.castle, TODAY);
  expect(
    parseParkDays({ parkDays: [{ ...parkDay, crowd: 'overflowing' }] }).records,
  ).toEqual([parkDay]);
});

describe('a catalog cached by version 1', () => {
  const storedValues = JSON.parse(readFixture('version1/family-store.json'));

  test('is used offline', async () => {
    const phone = await launchPhone({
      storedValues,
      deviceState: { isOffline: true },
    });
    expect(
      getAdmission(phone.select(selectCatalog), buildPass(), 'castle', TODAY)
        .status,
    ).toBe('allowed');
  });

  test('is fetched again in full, since version 1 dropped the fields that it did not know', async () => {
    const phone = await launchPhone({ storedValues });
    expect(
      phone.requests.find(({ url }) => url === '/catalog').headers[
        'If-None-Match'
      ],
    ).toBeUndefined();
  });
});

test('a far-off day that the editor closes reads "Closed" after a refresh', async () => {
  const phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields({ expiryDate: '2027-06-01' })));
  phone.parkDayExceptions['castle 2027-03-11'] = { closed: true };
  await phone.dispatch(refreshParkData());
  expect(
    describeParkDay(
      phone.select(selectViewContext),
      catalog.parks.castle,
      '2027-03-11',
    ),
  ).toMatchObject({ hours: 'Closed', badges: [] });
});

test('the year ahead is kept for offline use', async () => {
  const phone = new TestPhone();
  phone.parkDayExceptions['castle 2027-10-01'] = { close: '17:00' };
  await phone.launchApp();
  phone.device.setState({ isOffline: true });
  await phone.launchApp();
  expect(
    findSchedule(phone.select(selectParkDays), 'castle', '2027-10-01').close,
  ).toBe('17:00');
});
