import { act, fireEvent, screen, within } from '@testing-library/react-native';
import BottomSheet from '@gorhom/bottom-sheet';
import { useState, type ComponentType } from 'react';
import { Modal } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { renderComponent } from '@/dev/testing/renderComponent';
import { showToast, TOAST_DURATION_MS } from '@/lib/store/feedback';

import { ModalSheet } from './ModalSheet';

function HistorySheet() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ModalSheet isVisible={isVisible} title="History" onClose={() => setIsVisible(false)}>
      {null}
    </ModalSheet>
  );
}

function mockKeyboardVisibility(isVisible: boolean) {
  const state = { ...KeyboardController.state(), isVisible };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(state));
}

function showUndoToast(Subject: ComponentType = () => null) {
  const onPress = jest.fn();
  renderComponent(Subject);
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

describe('while a sheet is open', () => {
  afterEach(() => mockKeyboardVisibility(false));

  const getTopInset = (): number => screen.UNSAFE_getByType(BottomSheet).props.topInset;
  const measureToast = (height: number) =>
    fireEvent(screen.getByText('Saved'), 'layout', { nativeEvent: { layout: { height } } });

  test('the toast renders once, inside the modal window', () => {
    showUndoToast(HistorySheet);
    expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(1);
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });

  test('the top inset of the sheet increases by the height of the toast', () => {
    showUndoToast(HistorySheet);
    const initialInset = getTopInset();
    measureToast(60);
    expect(getTopInset()).toBe(initialInset + 60);
  });

  test('the top inset does not change when the toast expires', async () => {
    showUndoToast(HistorySheet);
    measureToast(60);
    const expectedInset = getTopInset();
    await act(() => jest.advanceTimersByTimeAsync(TOAST_DURATION_MS));
    expect(getTopInset()).toBe(expectedInset);
  });

  test('the top inset excludes the toast while the keyboard is visible', () => {
    mockKeyboardVisibility(true);
    showUndoToast(HistorySheet);
    const expectedInset = getTopInset();
    measureToast(60);
    expect(getTopInset()).toBe(expectedInset);
  });

  test('the toast remains after the sheet closes', async () => {
    showUndoToast(HistorySheet);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.queryByText('History')).toBeNull();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});
