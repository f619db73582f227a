import fc from 'fast-check';
import * as v from 'valibot';
import { createRecordParser } from '../../../services/records/recordParser';
import {
  PassSchema,
  RedemptionSchema,
  VisitSchema,
} from '../../../services/records/recordSchemas';
import { buildPass, buildRedemption, buildVisit } from '../../support/builders';

describe.each([
  ['pass', PassSchema, buildPass()],
  ['visit', VisitSchema, buildVisit()],
  ['redemption', RedemptionSchema, buildRedemption()],
])('the %s parser', (_kind, schema, record) => {
  const parseInput = createRecordParser(schema);

  test('accepts a valid record', () => {
    expect(parseInput(record)).toStrictEqual(record);
  });

  test.each([null, 'text', 5, [[]]])('rejects %j', input => {
    expect(parseInput(input)).toBeNull();
  });

  test('agrees with the schema after a change to any field', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('unknownField', ...Object.keys(schema.entries)),
        fc.oneof(
          fc.json().map(JSON.parse),
          fc.constantFrom(undefined, ' text ', ...Object.values(record)),
        ),
        (field, value) => {
          const input = JSON.parse(
            JSON.stringify({ ...record, [field]: value }),
          );
          const { success, output } = v.safeParse(schema, input);
          expect(parseInput(input)).toStrictEqual(success ? output : null);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
