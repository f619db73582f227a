import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { getLinkState } from '../../navigation/linking';
import { savePass } from '../../store/ledgerThunks';
import { buildContext, buildPassFields } from '../support/builders';
import {
  flushUpdates,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { CATALOG_RECORDS } from '../support/testCatalog';
import { launchPhone, TestPhone } from '../support/testPhone';

jest.useFakeTimers();

const LINK_TITLES = [
  ['gateworth://pass/pass', 'Gold'],
  ['gateworth://park/castle', 'Castle Park'],
  ['gateworth://event/concert?from=mail', 'Concert'],
];

let phone;

const expectHome = () =>
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();

beforeEach(async () => {
  phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields()));
});

test.each(LINK_TITLES)('%s opens on a cold start', async (link, title) => {
  await renderApp(phone, link);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each(LINK_TITLES)('%s opens while running', async (link, title) => {
  const deliverLink = await renderApp(phone);
  await deliverLink(link);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a link that arrives on another tab has Home behind it', async () => {
  const deliverLink = await renderApp(phone);
  await pressControl('History');
  await deliverLink('gateworth://pass/pass');
  await pressControl('Back');
  expectHome();
});

test.each([
  'pass/deleted',
  'park/atlantis',
  'event/none',
  'park/constructor',
  'pass/%E0%A4%A',
  'pass',
  'Settings',
])('%s opens Home', async path => {
  await renderApp(phone, `gateworth://${path}`);
  expectHome();
});

test('a park link waits for the first catalog', async () => {
  const newPhone = new TestPhone({ deviceState: { isOffline: true } });
  await renderApp(newPhone, 'gateworth://park/castle');
  act(() => newPhone.device.setState({ isOffline: false }));
  await flushUpdates();
  expect(
    screen.getByRole('heading', { name: 'Castle Park' }),
  ).toBeOnTheScreen();
});

test('Retry loads the catalog that a park link waits for', async () => {
  const newPhone = new TestPhone();
  const answerRequest = jest
    .spyOn(newPhone, 'answerRequest')
    .mockRejectedValue(new Error('Network Error'));
  await renderApp(newPhone, 'gateworth://park/castle');
  answerRequest.mockRestore();
  await pressControl('Retry');
  expect(
    screen.getByRole('heading', { name: 'Castle Park' }),
  ).toBeOnTheScreen();
});

test('a link is held while the store cannot be read', async () => {
  phone.device.setState({ failsReads: true });
  await renderApp(phone, 'gateworth://pass/pass');
  phone.device.setState({ failsReads: false });
  await pressControl('Retry');
  expect(screen.getByRole('heading', { name: 'Gold' })).toBeOnTheScreen();
});

test('a link asks before it replaces a half-typed form', async () => {
  const deliverLink = await renderApp(phone);
  await pressControl('Log visit');
  typeText('Note', 'Fireworks');
  await deliverLink('gateworth://park/castle');
  await pressControl('Discard');
  expect(
    screen.getByRole('heading', { name: 'Castle Park' }),
  ).toBeOnTheScreen();
});

test('any link gives a state with Home at the bottom', () => {
  const context = buildContext([]);
  const segmentArbitrary = fc.oneof(
    fc.constantFrom('pass', 'park', 'visit', 'halloween', '', '%', '__proto__'),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(segmentArbitrary, { maxLength: 5 }), segments => {
      expect(
        getLinkState(context, `gateworth://${segments.join('/')}`).routes[0]
          .name,
      ).toBe('Tabs');
    }),
    { seed: 9, numRuns: 2000 },
  );
});

test('a link to a retired event says that it is withdrawn', async () => {
  phone.publishCatalog({
    events: CATALOG_RECORDS.events.map(event => ({ ...event, retired: true })),
  });
  await renderApp(phone, 'gateworth://event/concert');
  expect(screen.getByText('This event has been withdrawn.')).toBeOnTheScreen();
});

test('a link to a missing park offers Home at once while the server hangs', async () => {
  phone.answerRequest = () => new Promise(() => {});
  await renderApp(phone, 'gateworth://park/atlantis');
  await pressControl('Go to Home');
  expectHome();
});
