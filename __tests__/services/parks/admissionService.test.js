import {
  getAdmission,
  getAdmissionBadge,
  listAdmissionWarnings,
  listAdmissionBadges,
  listAdmissions,
} from '../../../services/parks/admissionService';
import { buildPass, EVENT_PASS_FIELDS } from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const silverPass = buildPass({ tierId: 'silver', nickname: 'Sam' });
const eventPass = buildPass({
  ...EVENT_PASS_FIELDS,
  purchaseDate: '2026-08-01',
});

test.each([
  ['Not covered', silverPass, 'reef', '2026-07-04'],
  ['Not valid on this date', silverPass, 'castle', '2027-01-10'],
  ['Not valid on this date', eventPass, 'castle', '2026-09-19'],
  ['Blocked for your pass', silverPass, 'castle', '2026-07-04'],
  ['Blocked for your pass', silverPass, 'future', '2026-08-01'],
  ['Blocked for your pass', eventPass, 'castle', '2026-10-03'],
  ['From 4:00 PM', silverPass, 'castle', '2026-08-02'],
  ['Blockouts not published yet', silverPass, 'castle', '2026-12-01'],
  ['Allowed · Reservation needed', silverPass, 'castle', '2026-08-01'],
  ['Allowed', buildPass(), 'castle', '2026-07-04'],
])('answers "%s" (case %#)', (label, pass, parkId, date) => {
  expect(
    getAdmissionBadge(getAdmission(catalog, pass, parkId, date)).label,
  ).toBe(label);
});

test('passes that disagree are named', () => {
  const badges = listAdmissionBadges(
    listAdmissions(catalog, [buildPass(), silverPass], 'castle', '2026-07-04'),
  );
  expect(badges.map(({ label }) => label)).toEqual([
    'Allowed: Gold',
    'Blocked for your pass: Sam',
  ]);
});

test('the warning names the pass and only its blocked parks', () => {
  expect(
    listAdmissionWarnings(catalog, [buildPass(), silverPass], {
      parkIds: ['castle', 'future'],
      date: '2026-08-01',
    }),
  ).toEqual(['Blocked out at Future Park on this date for Sam.']);
});
