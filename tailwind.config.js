const path = require('node:path');
const palette = require('./components/ui/palette.json');

const SOURCE_DIRECTORIES = ['app', 'components', 'dev/fakes'];

// `blueSoft` becomes the color `blue-soft`. ThemeScope assigns the variables.
const tokenColors = Object.fromEntries(
  Object.keys(palette.light).map((token) => [
    token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
    `var(--color-${token.toLowerCase()})`,
  ])
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: SOURCE_DIRECTORIES.map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', white: '#FFFFFF', black: '#000000', ...tokenColors },
    extend: { maxWidth: { content: '720px' } },
  },
};
