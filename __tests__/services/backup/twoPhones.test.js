import { MAX_DATE } from '../../../functions/contract/calendarDates';
import {
  DEFAULT_RESTORE_CHOICES,
  mergeBackup,
} from '../../../services/backup/restoreService';
import { applyUpgrade } from '../../../services/passes/upgradeService';
import { listPasses } from '../../../services/records/ledgerService';
import { TestHousehold } from '../../support/testHousehold';

const restoreOnto = (phone, otherPhone, choices) =>
  phone.changeContext(
    mergeBackup(phone.context, otherPhone.createBackup(), {
      ...DEFAULT_RESTORE_CHOICES,
      ...choices,
    }).records,
  );

const createPhone = fields =>
  new TestHousehold().addPass('Ann', 'seaworld-silver', fields);

test('a spouse’s backup doubles no pass once its people are matched', () => {
  const phone = new TestHousehold()
    .addPass('Me', 'disney-incredi-pass')
    .addPass('Dad', 'disney-incredi-pass');
  const otherPhone = new TestHousehold()
    .addPass('Me', 'disney-incredi-pass', { id: 'his' })
    .addPass('Mom', 'disney-incredi-pass', { id: 'hers' });
  restoreOnto(phone, otherPhone, { holderIds: { Me: 'Dad', Mom: 'Me' } });
  expect(listPasses(phone.context.ledgers)).toMatchObject([
    { id: 'his', holderId: 'Dad' },
    { id: 'hers', holderId: 'Me' },
  ]);
});

test('an upgrade on the other phone is taken by default', () => {
  const otherPhone = createPhone().applyRule(applyUpgrade, {
    passId: 'Ann',
    id: 'upgrade',
    date: '2026-09-01',
    tierId: 'seaworld-platinum',
    tierName: 'Platinum',
    extraCents: 100,
  });
  expect(
    restoreOnto(createPhone(), otherPhone).getLedger('Ann').pass.tierId,
  ).toBe('seaworld-platinum');
});

test('a monthly term that the other phone stopped and renewed stays one pass', () => {
  const phone = createPhone({ monthlyCents: 2000, expiryDate: MAX_DATE });
  const otherPhone = createPhone({
    monthlyCents: 2000,
    expiryDate: '2026-09-30',
  }).addPass('Ann', 'seaworld-silver', {
    id: 'next',
    renewedFromId: 'Ann',
    purchaseDate: '2026-10-01',
  });
  expect(
    restoreOnto(phone, otherPhone).getLedger('next').pass.renewedFromId,
  ).toBe('Ann');
});

test('an own perk that both phones added and used counts once', () => {
  const [phone, otherPhone] = ['first', 'second'].map(id =>
    createPhone({
      ownPerks: [
        {
          id,
          title: 'PhotoKey',
          category: 'own',
          defaultSavingCents: 2500,
          usesPerPeriod: null,
          period: 'none',
        },
      ],
    }).logPerkUse('Ann', { perkId: id }),
  );
  expect(restoreOnto(phone, otherPhone).getTotal()).toBe(2500);
});

test('an other saving counts once after its holder is taken off the day and restored', () => {
  const otherPhone = createPhone()
    .addPass('Bo', 'seaworld-silver')
    .logDay('Ann', { holderIds: ['Ann', 'Bo'], otherSaving: '4.20' });
  const phone = new TestHousehold()
    .changeContext(otherPhone.context)
    .editDay(otherPhone.getVisit('Ann'), { holderIds: ['Bo'] });
  expect(restoreOnto(phone, otherPhone).getTotal()).toBe(otherPhone.getTotal());
});
