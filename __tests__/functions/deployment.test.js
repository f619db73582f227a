// What a real deploy needs and the emulators do not check.
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import functionsLockfile from '../../functions/package-lock.json';
import functionsManifest from '../../functions/package.json';
import rootLockfile from '../../package-lock.json';

const listLockedVersions = ({ packages }) =>
  Object.entries(packages)
    .filter(([path]) => path.includes('node_modules/'))
    .map(
      ([path, { version }]) =>
        `${path.split('node_modules/').at(-1)}@${version}`,
    );

describe('functions/package-lock.json', () => {
  it('has the dependencies of functions/package.json', () => {
    expect(functionsLockfile.packages[''].dependencies).toEqual(
      functionsManifest.dependencies,
    );
  });

  it('has only versions that the tests run on', () => {
    const testedVersions = new Set(listLockedVersions(rootLockfile));
    expect(
      listLockedVersions(functionsLockfile).filter(
        version => !testedVersions.has(version),
      ),
    ).toEqual([]);
  });
});

// Index entries count towards a transaction's 10 MiB, which the largest import would exceed.
it('indexes no field of hoursExceptions', () => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup: 'hoursExceptions',
    fieldPath: '*',
    indexes: [],
  });
});

it('has a TTL policy that deletes expired change log entries', () => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup: 'changeLog',
    fieldPath: 'expiresAt',
    ttl: true,
    indexes: [],
  });
});

it('has the composite index that lists a resort’s changes', () => {
  expect(indexes).toContainEqual({
    collectionGroup: 'changeLog',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'resortIds', arrayConfig: 'CONTAINS' },
      { fieldPath: 'id', order: 'DESCENDING' },
    ],
  });
});
