// The emulator does not enforce the limits of https://firebase.google.com/docs/firestore/quotas.
import { Transaction } from 'firebase-admin/firestore';
import { addDays, MIN_DATE } from '../../functions/contract/calendarDates';
import { MAX_CHANGE_COUNT } from '../../functions/contract/editingRules';
import { buildRecordId } from '../../backoffice/services/changeService';
import { sumBy } from '../../utils/collections';
import {
  createChange,
  createHoursChange,
  STORED_INDEX,
} from '../support/storedRecords';
import { startKeyedServer, stopKeyedServers } from './support/keyedServer';
import { measureDocument, measureIndexEntries } from './support/storageSize';

const MAX_DOCUMENT_BYTES = 1024 * 1024;
const MAX_TRANSACTION_BYTES = 10 * 1024 * 1024;

// The longest that the back office and the key command allow.
const PARK_ID = buildRecordId('p'.repeat(120), '12345678');
const EDITOR_NAME = '名'.repeat(60);

const recordWrites = async sendRequest => {
  const setSpy = jest.spyOn(Transaction.prototype, 'set');
  const { body } = await sendRequest();
  const writes = setSpy.mock.calls.map(([{ path }, data]) => ({ path, data }));
  setSpy.mockRestore();
  return { writes, records: body.records };
};

afterAll(stopKeyedServers);

describe.each([
  ['consecutive days', 1],
  ['days across the century', 7],
])('the largest import, of %s', (_description, dayStep) => {
  const results = {};

  beforeAll(async () => {
    const server = await startKeyedServer();
    const key = await server.backend.keyService.issueKey({
      name: EDITOR_NAME,
      role: 'editor',
      resortIds: ['disney'],
    });
    const sendRequest = (route, body) =>
      server.sendRequest(`backoffice/api/${route}`, key, body);
    const park = { ...STORED_INDEX.parks.get('epcot'), id: PARK_ID };
    await sendRequest('changes', {
      changes: [createChange('parks', PARK_ID, park)],
    });

    const changes = Array.from({ length: MAX_CHANGE_COUNT }, (_, index) =>
      createHoursChange(PARK_ID, addDays(MIN_DATE, index * dayStep), {
        open: `08:${10 + (index % 47)}`,
        close: `22:${10 + (index % 43)}`,
      }),
    );
    results.save = await recordWrites(() =>
      sendRequest('changes', { changes }),
    );
    const [{ id: changeId }] = (await sendRequest('recentChanges')).body
      .changes;
    results.undo = await recordWrites(() => sendRequest('undo', { changeId }));
  });

  describe.each(['save', 'undo'])('its %s', step => {
    it('changes every row', () => {
      expect(results[step].records.hoursExceptions).toHaveLength(
        MAX_CHANGE_COUNT,
      );
    });

    it('writes no document over 1 MiB', () => {
      const sizes = results[step].writes.map(measureDocument);
      expect(Math.max(...sizes)).toBeLessThan(MAX_DOCUMENT_BYTES);
    });

    it('fits a transaction’s 10 MiB, with its index entries', () => {
      const { writes } = results[step];
      expect(
        sumBy(writes, measureDocument) + sumBy(writes, measureIndexEntries),
      ).toBeLessThan(MAX_TRANSACTION_BYTES);
    });
  });
});
