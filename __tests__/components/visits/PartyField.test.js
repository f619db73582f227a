import { fireEvent, render, screen } from '@testing-library/react-native';
import PartyField from '../../../components/visits/PartyField';

const renderParty = (holderCount, props) =>
  render(
    <PartyField
      options={Array.from({ length: holderCount }, (_, index) => ({
        value: index,
        label: `Person ${index + 1}`,
      }))}
      value={[0, 1]}
      {...props}
    />,
  );

const countChips = () => screen.queryAllByRole('checkbox').length;

test('eight people are listed at once', () => {
  renderParty(8);
  expect(countChips()).toBe(8);
});

test('nine people start collapsed', () => {
  renderParty(9);
  expect(countChips()).toBe(0);
});

test('a press on the count lists them', () => {
  renderParty(9);
  fireEvent.press(screen.getByText('2 of 9 people went'));
  expect(countChips()).toBe(9);
});

test('a selected person who is not an option is not counted', () => {
  renderParty(9, { value: [0, 20] });
  expect(screen.getByText('1 of 9 people went')).toBeOnTheScreen();
});

test('an error expands a collapsed list', () => {
  renderParty(9, { error: 'Choose who went.' });
  expect(screen.getByText('Choose who went.')).toBeOnTheScreen();
});
