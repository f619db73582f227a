import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../functions/contract/calendarDates';
import { REGISTRATIONS_PER_MINUTE } from '../../functions/handlers/registerInstallHandler';
import {
  closeDatabases,
  connectToServerDatabase,
  postJson,
  readError,
} from './support/testServer';

describe('POST registerInstall', () => {
  const firestore = connectToServerDatabase();
  let installId;

  const registerInstall = (fields, headers) =>
    postJson(
      'registerInstall',
      { installId, resortIds: ['disney'], ...fields },
      headers,
    );

  const readInstall = async () =>
    (await firestore.doc(`installs/${installId}`).get()).data();

  beforeEach(() => {
    installId = randomUUID();
  });

  afterAll(closeDatabases);

  it('stores only the resort ids and an expiry', async () => {
    const { status } = await registerInstall();
    expect(status).toBe(204);
    expect(await readInstall()).toEqual({
      resortIds: ['disney'],
      expiresAt: expect.anything(),
    });
  });

  it('sets the expiry 180 days ahead', async () => {
    await registerInstall();
    const { expiresAt } = await readInstall();
    expect((expiresAt.toMillis() - Date.now()) / DAY_MS).toBeCloseTo(180);
  });

  it('replaces the resort ids, whatever the case of the install id', async () => {
    await registerInstall();
    await registerInstall({
      installId: installId.toUpperCase(),
      resortIds: ['universal'],
    });
    expect(await readInstall()).toMatchObject({ resortIds: ['universal'] });
  });

  it('deletes the record when there are no resorts', async () => {
    await registerInstall();
    const { status } = await registerInstall({ resortIds: [] });
    expect(status).toBe(204);
    expect(await readInstall()).toBeUndefined();
  });

  it.each([
    ['a plan', { plan: 'pro' }, 400, 'plan'],
    ['a role', { role: 'editor' }, 400, 'role'],
    ['an id that is not a UUID', { installId: 'abc' }, 400, 'installId'],
    ['missing resort ids', { resortIds: undefined }, 400, 'resortIds'],
    [
      'an unknown resort',
      { resortIds: ['disney', 'atlantis'] },
      400,
      'atlantis',
    ],
    ['a body over 1 KB', { resortIds: ['a'.repeat(1024)] }, 413, '1024 bytes'],
  ])(
    'refuses %s and writes nothing',
    async (_description, fields, status, cause) => {
      const error = await readError(await registerInstall(fields));
      expect(error).toMatchObject({
        status,
        message: expect.stringContaining(cause),
      });
      expect(await readInstall()).toBeUndefined();
    },
  );

  it('refuses a body that is not sent as JSON', async () => {
    const response = await registerInstall(
      {},
      { 'Content-Type': 'text/plain' },
    );
    expect(await readError(response)).toMatchObject({ status: 415 });
  });

  describe('after one address reaches the rate limit', () => {
    const LIMITED_HEADERS = { 'X-Forwarded-For': '192.0.2.1' };

    beforeAll(async () => {
      for (let count = 0; count < REGISTRATIONS_PER_MINUTE; count += 1) {
        await readError(await postJson('registerInstall', {}, LIMITED_HEADERS));
      }
    });

    it('returns 429 to that address and writes nothing', async () => {
      const response = await registerInstall({}, LIMITED_HEADERS);
      expect(await readError(response)).toMatchObject({
        status: 429,
        code: 'rate_limited',
      });
      expect(response.headers.has('Retry-After')).toBe(true);
      expect(await readInstall()).toBeUndefined();
    });

    it('still accepts another address', async () => {
      const { status } = await registerInstall(
        {},
        { 'X-Forwarded-For': '192.0.2.2' },
      );
      expect(status).toBe(204);
    });
  });
});
