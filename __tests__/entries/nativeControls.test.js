import {
  getPicker,
  openPicker,
  pressButton,
  selectPickerItem,
  setSwitch,
} from './appDriver';
import { describeOnPlatform, isAndroid } from './platform';
import { openSeededPhone } from './seededPhone';
import { listViewCommands } from './viewCommands';

let phone;

beforeEach(async () => {
  phone = await openSeededPhone({ ledgers: [] });
});

describe('a switch', () => {
  beforeEach(() => pressButton('Settings'));

  test('is not moved back while its value is being saved', async () => {
    await setSwitch(/^Perk reminders/, false);
    expect(listViewCommands()).toEqual([]);
  });

  test('is moved back when the save fails', async () => {
    phone.storage.failsWrites = true;
    await setSwitch(/^Perk reminders/, false);
    expect(listViewCommands()).toEqual([
      isAndroid ? 'setNativeValue' : 'setValue',
    ]);
  });
});

describe('a picker with a placeholder', () => {
  const listItemLabels = () =>
    getPicker('Resort').props.items.map(({ label }) => label);

  beforeEach(async () => {
    await pressButton('Add your first pass');
    await openPicker('Resort');
  });

  test('keeps its rows in place after the first selection', async () => {
    const initialLabels = listItemLabels();
    await selectPickerItem('Resort', 'Lakeside');
    expect(listItemLabels()).toEqual(initialLabels);
  });

  describeOnPlatform('ios', () => {
    test('keeps its value when the wheel stops on the placeholder', async () => {
      await selectPickerItem('Resort', 'Lakeside');
      await selectPickerItem('Resort', 'Choose a resort');
      const { selectedIndex } = getPicker('Resort').props;
      expect(listItemLabels()[selectedIndex]).toBe('Lakeside');
    });
  });
});
