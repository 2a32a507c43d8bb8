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
  // `Text` sets sizes and weights. Android selects a bundled weight by its family name.
  corePlugins: { fontSize: false, fontWeight: false },
  theme: {
    colors,
    extend: {
      fontFamily: { regular: 'Inter_400Regular' },
      borderRadius: { bubble: '18px' },
    },
  },
};
