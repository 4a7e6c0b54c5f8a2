import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/dev/testing/renderComponent';

import { TextField } from './TextField';

// The native Jest preset has a font scale of 2.
test('at a large font scale, a long placeholder is displayed below the input', () => {
  renderComponent(() => <TextField label="Variant" placeholder="Strain, color or locality" />);
  expect(screen.getByText('Strain, color or locality')).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText('Strain, color or locality')).toBeNull();
});

test('at a large font scale, a short placeholder stays in the input', () => {
  renderComponent(() => <TextField label="Variant" placeholder="Optional" />);
  expect(screen.getByPlaceholderText('Optional')).toBeOnTheScreen();
});
