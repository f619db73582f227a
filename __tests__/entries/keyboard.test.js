import { fireEvent, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_MS } from '../../components/common/useHasElapsed';
import { buildLedger } from '../support/builders';
import { pressButton } from './appDriver';
import { advanceTime } from './appLifecycle';
import { describeOnPlatform } from './platform';
import { openSeededPhone } from './seededPhone';
import { listViewCommands } from './viewCommands';

// The preset's TextInput neither tracks the focus nor corrects the native text.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

let phone;

const focusInput = label => {
  fireEvent(screen.getByLabelText(label), 'focus');
  phone.app.emitEvent('keyboardDidShow', {
    endCoordinates: { screenY: 500, height: 344 },
  });
};

describe('in a form', () => {
  beforeEach(async () => {
    phone = await openSeededPhone();
    await pressButton('Log visit');
  });

  test('dragging dismisses the keyboard', () => {
    focusInput('Note');
    fireEvent(screen.getByText('Parking used'), 'scrollBeginDrag');
    expect(listViewCommands()).toEqual(['blur']);
  });

  describeOnPlatform('ios', () => {
    // RCTTextInputComponentView adds its Done bar for these two props.
    test('an amount has a number pad with Done', () => {
      expect(screen.getByLabelText('Entry saving').props).toMatchObject({
        keyboardType: 'decimal-pad',
        returnKeyType: 'done',
      });
    });

    test('Done dismisses the number pad', () => {
      focusInput('Entry saving');
      fireEvent(screen.getByLabelText('Entry saving'), 'submitEditing');
      expect(listViewCommands()).toEqual(['blur']);
    });

    test('the note leaves scrolling to the form', () => {
      expect(screen.getByLabelText('Note')).toHaveProp('scrollEnabled', false);
    });
  });
});

describe('in the name dialog', () => {
  beforeEach(async () => {
    phone = await openSeededPhone({
      ledgers: [buildLedger(), buildLedger({ id: 'second', holderId: 'sam' })],
    });
    await phone.linking.openLink('gateworth://pass/pass');
    await pressButton('Rename Me');
  });

  // Setting the text would move the cursor and end the keyboard's composition.
  test('typing does not set the native text again', () => {
    fireEvent(screen.getByLabelText('Name'), 'change', {
      nativeEvent: { text: 'Meg', eventCount: 1 },
    });
    expect(screen.getByLabelText('Name')).toHaveProp('text', 'Meg');
    expect(listViewCommands()).not.toContain('setTextAndSelection');
  });

  test('a tap outside dismisses the keyboard, and keeps the dialog', async () => {
    focusInput('Name');
    await advanceTime(DOUBLE_TAP_MS);
    fireEvent.press(screen.getByTestId('dialog-backdrop'));
    await advanceTime();
    expect(listViewCommands()).toContain('blur');
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  describeOnPlatform('android', () => {
    test('the input is focused after the dialog’s window has opened', () => {
      const input = screen.getByLabelText('Name');
      expect(input).toHaveProp('autoFocus', false);
      expect(input.parent.instance.focus).toHaveBeenCalledTimes(1);
    });
  });
});
