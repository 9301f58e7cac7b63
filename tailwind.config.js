const path = require('node:path');
const { colors } = require('./lib/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute paths, because `dev/` uses this configuration from its own directory.
  content: ['app', 'components'].map((directory) => path.join(__dirname, directory, '**/*.tsx')),
  presets: [require('nativewind/preset')],
  // The app is dark only; `class` lets the app configuration set the color scheme.
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      spacing: { gutter: '20px' },
      borderRadius: { card: '14px', cover: '10px' },
    },
  },
};
