import { toTimestamp } from '../../functions/contract/parkTime';
import { createDefaultRecords } from '../../services/records/defaultRecords';
import {
  createLedger,
  indexLedgers,
} from '../../services/records/ledgerService';
import { listUnique } from '../../utils/collections';
import { catalog } from './testCatalog';

export const TODAY = '2026-10-01';

export const EVENT_PASS_FIELDS = {
  id: 'event-pass',
  tierId: 'fear',
  kind: 'event',
  eventId: 'fright',
  pricePaid: 24000,
  purchaseDate: '2026-09-20',
  expiryDate: '2026-10-31',
};

let recordCount = 0;
export const createId = () => `record-${++recordCount}`;

/** The fields that the pass form submits. */
export const buildPassFields = ({ tierId = 'gold', ...fields } = {}) => ({
  id: 'pass',
  resortId: catalog.tiers[tierId].resortId,
  tierId,
  tierName: catalog.tiers[tierId].name,
  nickname: '',
  pricePaid: 80000,
  purchaseDate: '2026-01-10',
  expiryDate: '2027-01-09',
  isResident: false,
  kind: 'annual',
  eventId: null,
  ...fields,
});

export const buildPass = fields => ({
  holderId: 'me',
  renewedFromId: null,
  monthlyCents: null,
  mutedPerkIds: [],
  upgrades: [],
  ownPerks: [],
  createdAt: '2026-01-10T15:00:00.000Z',
  ...buildPassFields(fields),
});

export const buildVisit = fields => ({
  id: createId(),
  passId: 'pass',
  date: TODAY,
  groupId: createId(),
  parkIds: ['castle'],
  entrySavingCents: 16000,
  entrySource: 'typed',
  extraSavingCents: fields?.parkingCents ?? 0,
  parkingUsed: Boolean(fields?.parkingCents),
  parkingCents: 0,
  typedParkingCents: fields?.parkingCents || null,
  note: '',
  ...fields,
});

export const buildVisits = (dates, fields) =>
  dates.map(date => buildVisit({ date, ...fields }));

export const buildRedemption = fields => ({
  id: createId(),
  passId: 'pass',
  perkId: 'snack',
  date: TODAY,
  quantity: 1,
  billCents: null,
  savingCents: 1200,
  typedSavingCents: null,
  note: '',
  ...fields,
});

export const buildPlannedVisit = fields => ({
  id: 'plan',
  date: TODAY,
  parkIds: ['castle'],
  holderIds: ['me'],
  hasReservation: false,
  note: '',
  ...fields,
});

export const buildLedger = (passFields, records) => ({
  ...createLedger(buildPass(passFields)),
  ...records,
});

export const buildContext = (
  ledgerList,
  { today = TODAY, time = '12:00', settings, ...fields } = {},
) => {
  const defaults = createDefaultRecords('install-id');
  return {
    ...defaults,
    settings: { ...defaults.settings, ...settings },
    ledgers: indexLedgers(ledgerList),
    holders: listUnique(ledgerList.map(({ pass }) => pass.holderId)).map(
      id => ({ id, name: id === 'me' ? 'Me' : id }),
    ),
    catalog,
    parkDays: { index: {}, year: null },
    tonightDate: today,
    createId,
    isPro: false,
    today,
    now: toTimestamp(today, time),
    ...fields,
  };
};
