import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

test('Try again renders the children again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Rooms</Text>;
  }
  render(
    <ErrorBoundary>
      <UnstableScreen />
    </ErrorBoundary>
  );
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Rooms')).toBeVisible();
});
