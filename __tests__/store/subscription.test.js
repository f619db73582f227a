import {
  deleteActivities,
  saveDay,
  savePass,
  savePastVisits,
  saveUpgrade,
  undoDeletes,
} from '../../store/ledgerThunks';
import { selectIsPro } from '../../store/selectors';
import { eraseAllData } from '../../store/storageThunks';
import { purchasePro, restorePurchase } from '../../store/subscriptionThunks';
import { buildPassFields, buildVisit, TODAY } from '../support/builders';
import { launchPhone, logVisits } from '../support/testPhone';

jest.useFakeTimers();

test.each(['refused', 'cancelled'])(
  'a %s purchase leaves the plan unchanged',
  async purchaseOutcome => {
    const phone = await launchPhone({ deviceState: { purchaseOutcome } });
    await expect(phone.dispatch(purchasePro())).rejects.toThrow(
      /hasn’t changed/,
    );
    expect(phone.select(selectIsPro)).toBe(false);
  },
);

test('restoring without a purchase is refused', async () => {
  const phone = await launchPhone();
  await expect(phone.dispatch(restorePurchase())).rejects.toThrow(
    /no active Pro purchase/,
  );
});

test.each([
  ['11:59', true],
  ['12:00', false],
])(
  'a year after a purchase at noon, at %s isPro is %s without a restart',
  async (time, expected) => {
    const phone = await launchPhone();
    await phone.dispatch(purchasePro());
    await phone.setClock('2027-10-01', time);
    expect(phone.select(selectIsPro)).toBe(expected);
  },
);

describe('a second pass after Pro lapses', () => {
  const visit = buildVisit({ passId: 'second' });
  let phone;

  beforeEach(async () => {
    phone = await launchPhone();
    await phone.dispatch(purchasePro());
    await phone.dispatch(savePass(buildPassFields()));
    await phone.dispatch(savePass(buildPassFields({ id: 'second' })));
    await phone.dispatch(logVisits([visit]));
    await phone.adapters.billing.lapsePlan();
  });

  test.each([
    ['a visit', logVisits([buildVisit({ passId: 'second' })])],
    [
      'a family visit',
      logVisits([buildVisit(), buildVisit({ passId: 'second' })]),
    ],
    [
      'an edit',
      saveDay({
        visits: [{ ...visit, date: '2026-10-02' }],
        savedVisits: [visit],
      }),
    ],
    [
      'an undo',
      undoDeletes([{ activity: buildVisit({ passId: 'second' }), index: 0 }]),
    ],
    [
      'past visits',
      savePastVisits({
        termChanges: [],
        visits: [buildVisit({ passId: 'second' })],
      }),
    ],
    [
      'an upgrade',
      saveUpgrade({
        id: 'upgrade',
        passId: 'second',
        date: TODAY,
        tierId: 'silver',
        tierName: 'Silver',
        extraCents: 0,
      }),
    ],
  ])('refuses %s', async (_name, thunk) => {
    await expect(phone.dispatch(thunk)).rejects.toMatchObject({
      requiresPro: true,
    });
  });

  test('allows a delete', async () => {
    await phone.dispatch(deleteActivities([visit]));
    expect(phone.getRecords().ledgers.second.visits).toEqual([]);
  });
});

test('Restore purchase brings Pro back after Erase all data', async () => {
  const phone = await launchPhone();
  for (const thunk of [purchasePro(), eraseAllData(), restorePurchase()]) {
    await phone.dispatch(thunk);
  }
  expect(phone.select(selectIsPro)).toBe(true);
});

test('a failed write after an approved purchase says that it went through', async () => {
  const phone = await launchPhone({ deviceState: { failsWrites: true } });
  await expect(phone.dispatch(purchasePro())).rejects.toThrow(
    /purchase went through/,
  );
});
