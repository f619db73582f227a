import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import DateInput from '../../adapters/DateInput';
import { mockPlatform } from './mockPlatform';

const LATE_EVENING = new Date(2026, 9, 31, 23, 30);

const renderInput = os => {
  mockPlatform(os);
  const onChange = jest.fn();
  render(<DateInput label="Date" value="2026-09-01" onChange={onChange} />);
  return { onChange, button: screen.getByRole('button', { name: 'Date' }) };
};

test('shows the formatted date', () => {
  renderInput('ios');
  expect(screen.getByText('Sep 1, 2026')).toBeOnTheScreen();
});

test('exposes the date to screen readers', () => {
  const { button } = renderInput('ios');
  expect(button).toHaveAccessibilityValue({
    text: 'Tuesday, September 1, 2026',
  });
});

test('iOS reports the local day chosen in the inline calendar', () => {
  const { button, onChange } = renderInput('ios');
  fireEvent.press(button);
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    LATE_EVENING,
  );
  expect(onChange).toHaveBeenCalledWith('2026-10-31');
});

test('iOS collapses the calendar on a second press', () => {
  const { button } = renderInput('ios');
  fireEvent.press(button);
  fireEvent.press(button);
  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

describe('Android', () => {
  const openDialog = () => {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const { button, onChange } = renderInput('android');
    fireEvent.press(button);
    return { onChange, dialogProps: open.mock.lastCall[0] };
  };

  test('opens the dialog at local noon', () => {
    expect(openDialog().dialogProps.value).toEqual(new Date(2026, 8, 1, 12));
  });

  test('reports the local day chosen in the dialog', () => {
    const { dialogProps, onChange } = openDialog();
    dialogProps.onValueChange({}, LATE_EVENING);
    expect(onChange).toHaveBeenCalledWith('2026-10-31');
  });
});
