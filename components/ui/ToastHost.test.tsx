import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/dev/testing/renderComponent';
import { showToast, TOAST_DURATION_MS } from '@/lib/store/feedback';

function showUndoToast() {
  const onPress = jest.fn();
  renderComponent(() => null);
  act(() => showToast({ message: 'Saved', action: { label: 'Undo', onPress } }));
  return onPress;
}

beforeEach(() => jest.useFakeTimers());

test('pressing the action runs it and removes the toast', () => {
  const onPress = showUndoToast();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('an expired toast leaves no action in the tree', async () => {
  showUndoToast();
  await act(() => jest.advanceTimersByTimeAsync(TOAST_DURATION_MS));
  expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
});
