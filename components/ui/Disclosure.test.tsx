import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Disclosure } from './Disclosure';

function LightingSection({ hasError }) {
  return (
    <Disclosure title="Lighting" hasError={hasError}>
      <Text>Watts</Text>
    </Disclosure>
  );
}

test('is collapsed by default', () => {
  render(<LightingSection hasError={false} />);
  expect(screen.queryByText('Watts')).toBeNull();
});

test('expands for an error and stays expanded after the correction', () => {
  render(<LightingSection hasError />);
  screen.rerender(<LightingSection hasError={false} />);
  expect(screen.getByText('Watts')).toBeVisible();
});
