const defaultTheme = require('tailwindcss/defaultTheme');
const { THEME_COLORS } = require('./src/theme/colors');

const PIXELS_PER_REM = 16;

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

function convertToPixels(length) {
  return length.endsWith('rem') ? `${parseFloat(length) * PIXELS_PER_REM}px` : length;
}

function defineFontSize(size, lineHeight, letterSpacing = 0) {
  return [
    `${size / PIXELS_PER_REM}rem`,
    { lineHeight: `${lineHeight / PIXELS_PER_REM}rem`, letterSpacing: `${letterSpacing}px` },
  ];
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(THEME_COLORS.light, (_value, name) => `var(--color-${name})`),
    },
    // Text sizes are in rem and spacing is in pixels, so that only text follows the text scale.
    spacing: mapValues(defaultTheme.spacing, convertToPixels),
    fontSize: {
      timer: defineFontSize(68, 76, -1),
      display: defineFontSize(38, 43, -1.2),
      'screen-title': defineFontSize(32, 38, -0.8),
      title: defineFontSize(22, 28, -0.4),
      label: defineFontSize(17, 22, -0.2),
      transcript: defineFontSize(17, 26, -0.1),
      body: defineFontSize(15, 20, -0.1),
      caption: defineFontSize(13, 18),
      tab: defineFontSize(11, 14),
    },
    extend: {
      // Outside `extend`, NativeWind's preset would replace it with the system font on the phone.
      fontFamily: { sans: 'Inter' },
      borderRadius: { input: '12px', card: '16px', sheet: '28px' },
    },
  },
};
