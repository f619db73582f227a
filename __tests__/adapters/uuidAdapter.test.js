import { createUuid } from '../../adapters/uuidAdapter';

test('returns a version 4 UUID', () => {
  expect(createUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});
