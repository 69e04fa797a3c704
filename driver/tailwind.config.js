const path = require('node:path');
const { PALETTES, RADII, SPACING } = require('./src/constants/tokens');

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function mapTokens(tokens, toCssValue) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [toKebabCase(name), toCssValue(value, name)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // No `dark:` class is used: ThemeScope sets the color variables. 'class' disables the media query.
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...mapTokens(PALETTES.light, (_, name) => `var(--${name})`) },
    extend: {
      borderRadius: mapTokens(RADII, (value) => `${value}px`),
      spacing: mapTokens(SPACING, (value) => `${value}px`),
    },
  },
};
