// What a user does on the screen. Pickers receive the events of their native views.
import { fireEvent, screen } from '@testing-library/react-native';
import { toLocalNoon } from '../../functions/contract/calendarDates';
import { advanceTime } from './appLifecycle';
import { isAndroid } from './platform';

/** The heading of the focused screen. */
export const getScreenTitle = () =>
  screen.getAllByRole('heading')[0].props.children;

export const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
  // Runs the timers that the resulting render started, such as a dialog's fade.
  await advanceTime();
};

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const setSwitch = async (label, value) => {
  fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { value } });
  await advanceTime();
};

/** Android's spinner, or the wheel that iOS has expanded. */
export const getPicker = label => screen.getByLabelText(label);

export const openPicker = async label => {
  if (!isAndroid) {
    await pressButton(new RegExp(`^${label}: `));
  }
};

/** Selects the item of an open picker whose label starts with `itemText`. */
export const selectPickerItem = async (label, itemText) => {
  const picker = getPicker(label);
  const index = picker.props.items.findIndex(item =>
    item.label.startsWith(itemText),
  );
  if (index === -1) {
    throw new Error(`Picker "${label}" has no item "${itemText}"`);
  }
  if (isAndroid) {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
  } else {
    fireEvent(picker, 'change', { nativeEvent: { newIndex: index } });
  }
  await advanceTime();
};

export const chooseOption = async (label, itemText) => {
  await openPicker(label);
  await selectPickerItem(label, itemText);
};

/** `date` is `YYYY-MM-DD`. */
export const chooseDate = async (phone, label, date) => {
  await pressButton(label);
  if (isAndroid) {
    await phone.datePicker.chooseDate(date);
  } else {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp: toLocalNoon(date).getTime() },
    });
  }
};
