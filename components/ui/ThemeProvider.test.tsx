import { execFileSync } from 'node:child_process';

import { Modal, View } from 'react-native';
import { render, screen, setupAllComponents } from 'react-native-css-interop/test';

import { AppText } from './AppText';
import { Button } from './Button';
import palette from './palette.json';
import { ThemeProvider, ThemeScope } from './ThemeProvider';

// The style sheet that Metro compiles for a phone, which differs from the browser's.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  }
);

function renderThemed(element, appearance = 'light') {
  setupAllComponents();
  render(<ThemeProvider appearance={appearance}>{element}</ThemeProvider>, {
    css,
    cssOptions: { inlineRem: 16 },
  });
}

test.each(['light', 'dark'])('a token class resolves to its %s value', (appearance) => {
  renderThemed(<Button label="Save" onPress={jest.fn()} />, appearance);
  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: palette[appearance].primary,
    minHeight: 52,
  });
});

test('a token class resolves inside a Modal', () => {
  renderThemed(
    <Modal>
      <ThemeScope>
        <View testID="card" className="bg-card" />
      </ThemeScope>
    </Modal>,
    'dark'
  );
  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: palette.dark.card });
});

test('a text variant sets size, line height and color', () => {
  renderThemed(<AppText variant="meta">75 L</AppText>);
  expect(screen.getByText('75 L')).toHaveStyle({
    fontSize: 14,
    lineHeight: 19,
    color: palette.light.muted,
  });
});

test('a utility class overrides the text variant', () => {
  renderThemed(
    <AppText variant="label" className="text-[15px] font-medium">
      A1
    </AppText>
  );
  expect(screen.getByText('A1')).toHaveStyle({ fontSize: 15, fontWeight: '500' });
});

test('the color prop overrides the text variant', () => {
  renderThemed(
    <AppText variant="count" color="red">
      3
    </AppText>
  );
  expect(screen.getByText('3')).toHaveStyle({ color: palette.light.red, fontSize: 22 });
});
