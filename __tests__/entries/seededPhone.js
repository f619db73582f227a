import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createDefaultRecords } from '../../services/records/defaultRecords';
import { indexLedgers } from '../../services/records/ledgerService';
import {
  parseRawRecords,
  readRawRecords,
  replaceRecords,
} from '../../store/recordStorage';
import { buildContext, buildLedger } from '../support/builders';
import { TestPhone } from '../support/testPhone';
import { createEntryPhone } from './entryPhone';

const DEFAULT_RECORDS = createDefaultRecords(
  '00000000-0000-4000-8000-000000000000',
);

/** A fresh install of the release entry, whose server has the test catalog. */
export const createFreshPhone = () => {
  const server = new TestPhone();
  return createEntryPhone({
    answerRequest: config => server.answerRequest(config),
  });
};

/**
 * Opens an onboarded app that has stored `ledgers` and `settings`.
 * `permission` is the status of both notifications and location.
 */
export const openSeededPhone = async ({
  ledgers = [buildLedger()],
  settings,
  permission = 'granted',
} = {}) => {
  const storage = createMemoryStorage();
  await replaceRecords(storage, {
    ...DEFAULT_RECORDS,
    ledgers: indexLedgers(ledgers),
    holders: buildContext(ledgers).holders,
    settings: { ...DEFAULT_RECORDS.settings, hasOnboarded: true, ...settings },
  });
  const phone = createFreshPhone();
  phone.storage.values = storage.values;
  phone.notifications.permission = permission;
  phone.locationPermission.status = permission;
  await phone.app.open();
  return phone;
};

/** The ledgers that the next launch would load. */
export const readStoredLedgers = async phone => {
  const storage = createMemoryStorage(Object.fromEntries(phone.storage.values));
  const { records } = parseRawRecords(
    await readRawRecords(storage),
    DEFAULT_RECORDS,
  );
  return Object.values(records.ledgers);
};
