import { screen } from '@testing-library/react-native';
import { LAKESIDE_POSITION } from '../support/testCatalog';
import { getScreenTitle, pressButton } from './appDriver';
import { movePhoneTo } from './backgroundEvents';
import { openSeededPhone } from './seededPhone';

describe.each(['active', 'background', 'terminated'])(
  'with the app %s',
  appState => {
    test('a link opens its screen', async () => {
      const phone = await openSeededPhone();
      await phone.app.enterState(appState);
      await phone.linking.openLink('gateworth://park/future');
      expect(getScreenTitle()).toBe('Future Park');
    });

    test('a tap on the visit reminder opens its form', async () => {
      const phone = await openSeededPhone({
        settings: { notifyOnProperty: true },
      });
      await movePhoneTo(phone, LAKESIDE_POSITION);
      const [reminder] = phone.notifications.listVisible();
      await phone.app.enterState(appState);
      await phone.notifications.pressNotification(reminder.id);
      expect(getScreenTitle()).toBe('Log visit');
    });
  },
);

test('a link opens its screen in a process that started in the background', async () => {
  const phone = await openSeededPhone({ settings: { notifyOnProperty: true } });
  await phone.app.enterState('terminated');
  await movePhoneTo(phone, LAKESIDE_POSITION);
  await phone.linking.openLink('gateworth://park/future');
  expect(getScreenTitle()).toBe('Future Park');
});

test('Home is behind the screen that a link launched', async () => {
  const phone = await openSeededPhone();
  await phone.app.enterState('terminated');
  await phone.linking.openLink('gateworth://park/future');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
