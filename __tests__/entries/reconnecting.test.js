import { screen } from '@testing-library/react-native';
import { pressButton } from './appDriver';
import { createFreshPhone, openSeededPhone } from './seededPhone';

test('Offline disappears as soon as the connection returns', async () => {
  const phone = await openSeededPhone();
  await phone.network.changeConnection('none');
  await phone.app.restart();
  expect(screen.getByText(/Offline/)).toBeOnTheScreen();

  await phone.network.changeConnection('cellular');
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('a pass form that waits for the first catalog opens when the connection returns', async () => {
  const phone = createFreshPhone();
  phone.network.connectionType = 'none';
  await phone.app.open();
  await pressButton('Skip');
  await pressButton('Add your first pass');
  expect(screen.queryByText('Save pass')).toBeNull();

  await phone.network.changeConnection('wifi');
  expect(screen.getByText('Save pass')).toBeOnTheScreen();
});
