import { fireEvent, screen } from '@testing-library/react-native';
import { createNativePhone } from '../entries/nativePhone';
import { describeOnPlatform } from '../entries/platform';

let onChange;
let phone;

const getButton = () => screen.getByRole('button', { name: 'Date' });

beforeEach(async () => {
  onChange = jest.fn();
  phone = createNativePhone(() => {
    const DateInput = require('../../adapters/DateInput').default;
    const Root = () => (
      <DateInput label="Date" value="2026-09-01" onChange={onChange} />
    );
    return { Root };
  });
  await phone.app.open();
});

test('shows the formatted date', () => {
  expect(screen.getByText('Sep 1, 2026')).toBeOnTheScreen();
});

test('exposes the date to screen readers', () => {
  expect(getButton()).toHaveAccessibilityValue({
    text: 'Tuesday, September 1, 2026',
  });
});

describeOnPlatform('ios', () => {
  const queryCalendar = () => screen.UNSAFE_queryByType('RNDateTimePicker');

  test('reports the local day chosen in the inline calendar', () => {
    const lateEvening = new Date(2026, 9, 31, 23, 30);
    fireEvent.press(getButton());
    fireEvent(queryCalendar(), 'valueChange', {}, lateEvening);
    expect(onChange).toHaveBeenCalledWith('2026-10-31');
  });

  test('collapses the calendar on a second press', () => {
    fireEvent.press(getButton());
    fireEvent.press(getButton());
    expect(queryCalendar()).toBeNull();
  });
});

describeOnPlatform('android', () => {
  beforeEach(() => {
    fireEvent.press(getButton());
  });

  test('opens the dialog at local noon', () => {
    expect(new Date(phone.datePicker.dialog.options.value)).toEqual(
      new Date(2026, 8, 1, 12),
    );
  });

  test('reports the local day chosen in the dialog', async () => {
    await phone.datePicker.chooseDate('2026-10-31');
    expect(onChange).toHaveBeenCalledWith('2026-10-31');
  });

  test('reports nothing when the dialog is cancelled', async () => {
    await phone.datePicker.cancelDialog();
    expect(onChange).not.toHaveBeenCalled();
  });
});
