import * as v from 'valibot';
import { IdSchema } from '../../functions/contract/fieldSchemas';
import { createRecordId } from '../../store/contexts';

const ALPHABET_SIZE = 64;

afterEach(() => jest.restoreAllMocks());

test('a generated id is valid whichever character it repeats', () => {
  const ids = Array.from({ length: ALPHABET_SIZE }, (_, index) => {
    jest.spyOn(Math, 'random').mockReturnValue(index / ALPHABET_SIZE);
    return createRecordId();
  });
  expect(ids.filter(id => !v.is(IdSchema, id))).toEqual([]);
});
