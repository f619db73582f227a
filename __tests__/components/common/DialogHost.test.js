import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Dialog from '../../../components/common/Dialog';
import DialogHost from '../../../components/common/DialogHost';
import { FADE_DURATION_MS } from '../../../components/common/FadeView';
import { flushUpdates } from '../../support/renderApp';

jest.useFakeTimers();

const createTree = title => (
  <DialogHost>
    {title && <Dialog key={title} title={title} onClose={() => {}} />}
  </DialogHost>
);

const listTitles = () =>
  screen
    .queryAllByText(/First|Second/, { includeHiddenElements: true })
    .map(({ props }) => props.children);

const renderFirstDialog = async isMotionReduced => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
  render(createTree('First'));
  await flushUpdates();
};

test('a dialog waits until the one before it has faded out', async () => {
  await renderFirstDialog(false);
  screen.rerender(createTree('Second'));
  act(() => jest.advanceTimersByTime(FADE_DURATION_MS - 1));
  expect(listTitles()).toEqual(['First']);
  act(() => jest.advanceTimersByTime(1));
  expect(listTitles()).toEqual(['Second']);
});

test('with reduced motion a dialog closes without fading', async () => {
  await renderFirstDialog(true);
  screen.rerender(createTree(null));
  act(() => jest.advanceTimersByTime(0));
  expect(listTitles()).toEqual([]);
});
