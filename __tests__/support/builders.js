import { toTimestamp } from '../../functions/contract/parkTime';
import {
  createLedger,
  indexLedgers,
} from '../../services/records/ledgerService';
import { createDefaultRecords } from '../../store/recordsSlice';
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
const createId = () => `record-${++recordCount}`;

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
  renewedFromId: null,
  mutedPerkIds: [],
  companionPassIds: [],
  createdAt: '2026-01-10T15:00:00.000Z',
  ...buildPassFields(fields),
});

export const buildVisit = fields => ({
  id: createId(),
  passId: 'pass',
  date: TODAY,
  parkIds: ['castle'],
  entrySavingCents: 16000,
  extraSavingCents: fields?.parkingCents ?? 0,
  parkingUsed: Boolean(fields?.parkingCents),
  parkingCents: 0,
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
  savingCents: 1200,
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
    ledger: ledgerList[0],
    catalog,
    parkDays: {},
    isPro: false,
    today,
    now: toTimestamp(today, time),
    ...fields,
  };
};
