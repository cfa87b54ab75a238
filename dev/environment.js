const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);

/** Fills unset environment variables from `.env`, then from the development values. */
function loadDevelopmentEnvironment() {
  [path.join(ROOT_DIRECTORY, '.env'), path.join(__dirname, 'development.env')]
    .filter(filePath => fs.existsSync(filePath))
    .forEach(filePath => process.loadEnvFile(filePath));
}

module.exports = { loadDevelopmentEnvironment, ROOT_DIRECTORY };
