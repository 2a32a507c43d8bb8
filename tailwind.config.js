const path = require('node:path');

const palette = require('./src/constants/palette.json');

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

// ThemeScope sets one `--color-<name>` variable for each palette entry.
const colors = Object.fromEntries(
  Object.keys({ ...palette.light, ...palette.shared }).map((name) => [
    convertToKebabCase(name),
    `var(--color-${name})`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev project loads this file from another working directory.
  content: [path.join(__dirname, '{src,dev}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android selects a bundled weight by family name, so `font-bold` sets the family.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    fontSize: {
      micro: ['11px', '14px'],
      caption: ['12px', '16px'],
      footnote: ['13px', '18px'],
      label: ['14px', '20px'],
      subhead: ['15px', '20px'],
      body: ['16px', '22px'],
      headline: ['17px', '22px'],
      title: ['20px', '26px'],
      heading: ['24px', '30px'],
      'large-title': ['28px', '34px'],
      display: ['34px', '41px'],
    },
    extend: {
      fontFamily: {
        regular: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
      borderRadius: { bubble: '18px' },
    },
  },
};
