import { createNativePhone } from '../entries/nativePhone';

const LINK = 'gateworth://halloween';

let linking;
let phone;

beforeEach(() => {
  phone = createNativePhone(() => {
    ({ linking } = require('../../adapters/linkingAdapter'));
  });
});

test('a launch from the icon has no initial URL', async () => {
  await phone.app.open();
  expect(await linking.getInitialURL()).toBeNull();
});

test('the link of a cold start is the initial URL', async () => {
  await phone.linking.openLink(LINK);
  expect(await linking.getInitialURL()).toBe(LINK);
});

test('a link that follows a background launch is the initial URL', async () => {
  phone.app.startInBackground();
  await phone.linking.openLink(LINK);
  expect(await linking.getInitialURL()).toBe(LINK);
});

test('a link to a running app reaches the listener', async () => {
  await phone.app.open();
  const listener = jest.fn();
  linking.addEventListener('url', listener);
  await phone.linking.openLink(LINK);
  expect(listener.mock.calls).toEqual([[{ url: LINK }]]);
});

test('openURL passes the URL to the system', async () => {
  await phone.app.open();
  await linking.openURL('https://policy.example');
  expect(phone.linking.openedUrls).toEqual(['https://policy.example']);
});
