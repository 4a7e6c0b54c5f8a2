import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function renderPendingButton() {
  let resolveSave;
  const onPress = jest.fn(() => new Promise((resolve) => (resolveSave = resolve)));
  render(<Button label="Save" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  return { button, onPress, finishSave: () => act(async () => resolveSave()) };
}

test('ignores a press while onPress is pending', () => {
  const { button, onPress } = renderPendingButton();
  fireEvent.press(button);
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();
});

test('accepts a press after onPress has settled', async () => {
  const { button, onPress, finishSave } = renderPendingButton();
  await finishSave();
  fireEvent.press(button);
  expect(onPress).toHaveBeenCalledTimes(2);
});
