import { refreshParkData } from '../../store/catalogThunks';
import { deletePass, savePass } from '../../store/ledgerThunks';
import { eraseAllData } from '../../store/storageThunks';
import { buildPassFields, buildVisit } from '../support/builders';
import { launchPhone, logVisits } from '../support/testPhone';

jest.useFakeTimers();

let phone;
let installId;

const listRegistrations = () =>
  phone.requests
    .filter(({ url }) => url === '/registerInstall')
    .map(({ data }) => JSON.parse(data));

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields()));
  installId = phone.getRecords().settings.installId;
});

test('the resorts are sent once, not on each save or launch', async () => {
  await phone.dispatch(logVisits([buildVisit()]));
  await phone.launchApp();
  expect(listRegistrations()).toEqual([{ installId, resortIds: ['lakeside'] }]);
});

test('a change made offline is sent later', async () => {
  phone.device.setState({ isOffline: true });
  await phone.dispatch(deletePass('pass'));
  phone.device.setState({ isOffline: false });
  await phone.setClock('2026-10-01', '12:05');
  await phone.dispatch(refreshParkData());
  expect(listRegistrations().at(-1)).toEqual({ installId, resortIds: [] });
});

test('the registration is repeated after 30 days', async () => {
  await phone.setClock('2026-10-31', '12:00');
  await phone.dispatch(refreshParkData());
  expect(listRegistrations()).toHaveLength(2);
});

test('erasing deletes the old id’s record', async () => {
  await phone.dispatch(eraseAllData());
  expect(listRegistrations().slice(1)).toEqual([{ installId, resortIds: [] }]);
});

test('erasing makes a new id without waiting for the server', async () => {
  phone.answerRequest = () => new Promise(() => {});
  await phone.dispatch(eraseAllData());
  expect(phone.getRecords().settings.installId).not.toBe(installId);
});
