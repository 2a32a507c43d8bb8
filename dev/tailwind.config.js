const path = require('node:path');

module.exports = {
  ...require('../tailwind.config'),
  content: ['../src/**/*.{ts,tsx}', './**/*.tsx'].map((glob) => path.join(__dirname, glob)),
};
