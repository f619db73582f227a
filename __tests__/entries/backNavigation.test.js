import { fireEvent, screen } from '@testing-library/react-native';
import { getScreenTitle, pressButton, typeText } from './appDriver';
import { advanceTime } from './appLifecycle';
import { describeOnPlatform } from './platform';
import { createFreshPhone, openSeededPhone } from './seededPhone';

const DISCARD_TITLE = 'Discard your changes?';

const openChangedForm = async () => {
  const phone = await openSeededPhone();
  await pressButton('Log visit');
  typeText('Note', 'Fireworks');
  return phone;
};

describeOnPlatform('android', () => {
  test('Back steps back through onboarding', async () => {
    const phone = createFreshPhone();
    await phone.app.open();
    await pressButton('Next');
    await pressButton('Next');
    await phone.backButton.press();
    expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
  });

  test('Back on the first page of onboarding leaves the app', async () => {
    const phone = createFreshPhone();
    await phone.app.open();
    await phone.backButton.press();
    expect(phone.app.state).toBe('background');
  });

  test('Back on Home leaves the app, and does not return to onboarding', async () => {
    const phone = createFreshPhone();
    await phone.app.open();
    await pressButton('Next');
    await pressButton('Skip');
    await phone.backButton.press();
    expect(phone.app.state).toBe('background');
  });

  test('Back on another tab returns to Home', async () => {
    const phone = await openSeededPhone();
    fireEvent.press(screen.getByRole('tab', { name: 'History' }));
    await phone.backButton.press();
    expect(getScreenTitle()).toBe('Gateworth');
    expect(phone.app.state).toBe('active');
  });

  test('Back closes a dialog, and keeps its screen', async () => {
    const phone = await openSeededPhone();
    await pressButton('Settings');
    await pressButton('Erase all data');
    await phone.backButton.press();
    expect(screen.queryByText('Erase all data?')).toBeNull();
    expect(getScreenTitle()).toBe('Settings');
  });

  test('Back leaves a form that was changed and changed back', async () => {
    const phone = await openChangedForm();
    typeText('Note', '');
    await phone.backButton.press();
    expect(getScreenTitle()).toBe('Gateworth');
  });

  test('Back leaves a changed form after Discard', async () => {
    const phone = await openChangedForm();
    await phone.backButton.press();
    await pressButton('Discard');
    expect(getScreenTitle()).toBe('Gateworth');
  });

  test('Back on the discard dialog keeps the typed text', async () => {
    const phone = await openChangedForm();
    await phone.backButton.press();
    await phone.backButton.press();
    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fireworks');
  });
});

describeOnPlatform('ios', () => {
  test('the back swipe asks before it leaves a changed form', async () => {
    await openChangedForm();
    const nativeScreen = screen
      .UNSAFE_getAllByType('RNSScreen')
      .find(({ props }) => props.preventNativeDismiss);
    fireEvent(nativeScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    await advanceTime();
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});
