import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { RECORD_TYPES } from '../../functions/contract/recordTypes';
import { createProjectId } from './support/testServer';

const COLLECTIONS = [
  ...RECORD_TYPES,
  'snapshots',
  'hoursMonths',
  'changeLog',
  'crowdWords',
  'crowdHistory',
  'editorKeys',
  'waitDays',
  'installs',
  'anyOtherCollection',
];
const USER_ID = 'owner';

const OPERATIONS = {
  get: collection => collection.doc(USER_ID).get(),
  list: collection => collection.get(),
  create: collection => collection.add({ plan: 'pro' }),
  update: collection => collection.doc(USER_ID).update({ role: 'editor' }),
  delete: collection => collection.doc(USER_ID).delete(),
};

let environment;

beforeAll(async () => {
  // The client SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: createProjectId(),
    firestore: {
      rules: readFileSync(
        path.join(__dirname, '../../firestore.rules'),
        'utf8',
      ),
    },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    await Promise.all(
      COLLECTIONS.map(name => firestore.collection(name).doc(USER_ID).set({})),
    );
  });
});

afterAll(() => environment.cleanup());

describe.each([
  ['an anonymous client', () => environment.unauthenticatedContext()],
  ['a signed-in client', () => environment.authenticatedContext(USER_ID)],
])('%s', (_description, createContext) => {
  let firestore;

  beforeAll(() => {
    firestore = createContext().firestore();
  });

  describe.each(COLLECTIONS)('in %s', name => {
    it.each(Object.keys(OPERATIONS))('cannot %s', async operation => {
      await expect(
        OPERATIONS[operation](firestore.collection(name)),
      ).rejects.toMatchObject({ code: 'permission-denied' });
    });
  });
});
