import { serializeBackup } from '../../services/backup/backupService';
import { restoreBackup } from '../../store/backupThunks';
import {
  deleteActivities,
  savePass,
  saveRedemption,
} from '../../store/ledgerThunks';
import { selectCelebratedSummaries } from '../../store/passSelectors';
import {
  buildContext,
  buildLedger,
  buildPassFields,
  buildRedemption,
  buildVisit,
} from '../support/builders';
import { readBackupText } from '../support/testHousehold';
import { launchPhone, logVisits } from '../support/testPhone';

jest.useFakeTimers();

let phone;

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields({ pricePaid: 17000 })));
  await phone.dispatch(logVisits([buildVisit()]));
});

test('a pass below its price is not celebrated', () => {
  expect(phone.select(selectCelebratedSummaries)).toEqual([]);
});

test.each([
  ['a visit', logVisits([buildVisit()])],
  ['a perk use', saveRedemption(buildRedemption())],
  ['a lower price', savePass(buildPassFields({ pricePaid: 16000 }))],
])('%s that crosses the price is celebrated', async (_name, thunk) => {
  await phone.dispatch(thunk);
  expect(phone.select(selectCelebratedSummaries)).toMatchObject([
    { name: 'Gold' },
  ]);
});

test('crossing the price again after a restart is not celebrated', async () => {
  const visit = buildVisit();
  await phone.dispatch(logVisits([visit]));
  await phone.dispatch(deleteActivities([visit]));
  await phone.launchApp();
  await phone.dispatch(logVisits([buildVisit()]));
  expect(phone.select(selectCelebratedSummaries)).toEqual([]);
});

test.each([
  ['a $0 pass', { pricePaid: 0 }],
  ['a month-to-month term', { pricePaid: 100, monthlyCents: 100 }],
])('%s is not celebrated', async (_name, fields) => {
  await phone.dispatch(savePass(buildPassFields(fields)));
  expect(phone.select(selectCelebratedSummaries)).toEqual([]);
});

test('a pass that takes its id from a restored backup is not celebrated again', async () => {
  const fileLedger = buildLedger({ id: 'original', pricePaid: 17000 });
  const backupText = serializeBackup(
    buildContext([fileLedger]),
    '2026-09-01T16:00:00.000Z',
  );
  await phone.dispatch(logVisits([buildVisit()]));
  await phone.launchApp();
  await phone.dispatch(restoreBackup(readBackupText(backupText)));
  expect(phone.select(selectCelebratedSummaries)).toEqual([]);
});
