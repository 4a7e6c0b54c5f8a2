import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Stepper } from './Stepper';

function renderStepper(initialValue) {
  const onChange = jest.fn();
  function ControlledStepper() {
    const [value, setValue] = useState(initialValue);
    return (
      <Stepper
        label="Male"
        max={8}
        value={value}
        onChange={(nextValue) => {
          setValue(nextValue);
          onChange(nextValue);
        }}
      />
    );
  }
  render(<ControlledStepper />);
  return { onChange, input: screen.getByLabelText('Male') };
}

test('the increase button stops at max', () => {
  const { input } = renderStepper(7);
  fireEvent.press(screen.getByRole('button', { name: 'Increase Male' }));
  expect(input).toHaveDisplayValue('8');
  expect(screen.getByRole('button', { name: 'Increase Male' })).toBeDisabled();
});

test('reports a typed integer', () => {
  const { input, onChange } = renderStepper(1);
  fireEvent.changeText(input, ' 5 ');
  expect(onChange).toHaveBeenLastCalledWith(5);
});

test.each(['', '2.5', '1,000', '-1', '1e3', 'ten'])('reports %j as NaN with an error', (text) => {
  const { input, onChange } = renderStepper(1);
  fireEvent.changeText(input, text);
  expect(onChange).toHaveBeenLastCalledWith(NaN);
  expect(input).toHaveDisplayValue(text);
  expect(screen.getByText('Enter a whole number.')).toBeVisible();
});

test('shows an error for a typed value above max instead of clamping it', () => {
  const { input, onChange } = renderStepper(1);
  fireEvent.changeText(input, '80');
  expect(onChange).toHaveBeenLastCalledWith(80);
  expect(screen.getByText('Enter 8 or fewer.')).toBeVisible();
});
