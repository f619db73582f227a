import { setUpJourneys } from '../support/journey';

const { openHome } = setUpJourneys();

test('a member goes from a payment plan through an upgrade into month 14', async () => {
  const app = await openHome();
  await app.setClock('2026-01-20', '12:00');
  await app.press('Add your first pass');
  await app.chooseOption('Resort', 'SeaWorld');
  await app.chooseOption('Tier', /^SeaWorld Silver/);
  await app.press('Work out the price');
  await app.fillFields({ 'Down payment': '205', 'Monthly payment': '50' });
  await app.submitForm('Save pass');
  await app.logVisit();

  await app.setClock('2026-06-01', '12:00');
  await app.press('Upgrade pass');
  await app.chooseOption('New tier', /^SeaWorld Gold/);
  await app.submitForm('Save upgrade');
  await app.press(/^4 free guest tickets/);
  await app.press('One more');
  await app.submitForm('Save perk use');
  // $145 + 2 × $73, against $205 + 12 × $50 + $70.
  await app.findControl(/^\$291 recovered of \$875/, 'img').waitFor();

  await app.setClock('2027-03-01', '12:00');
  await app.press('Back');
  await app.press('Continue monthly');
  await app.fillFields({ 'Monthly payment': '42' });
  await app.submitForm('Save pass');
  await app.press('Back');
  await app.logVisit();
  // $145, against the payments of January 20 and February 20.
  expect(await app.readFigure('Against payments')).toBe('$61 ahead');
});
