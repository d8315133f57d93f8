const path = require('node:path');

const { light } = require('./src/theme/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // Replaces Tailwind's palette, so that a color can only be a token.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((token) => [token, `var(--color-${token})`])),
    },
    extend: {
      fontFamily: {
        regular: ['Nunito_500Medium'],
        strong: ['Nunito_700Bold'],
        heavy: ['Nunito_800ExtraBold'],
      },
      maxWidth: { column: '640px', wide: '1200px' },
    },
  },
};
