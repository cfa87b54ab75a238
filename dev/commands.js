const { concurrently } = require('concurrently');

const logins = require('./logins.json');

const APP_COMMANDS = [
  { name: 'metro', command: 'react-native start --no-interactive' },
  { name: 'preview', command: 'vite dev/preview --clearScreen false' },
];

function printSummary() {
  console.log(`
  Preview  http://127.0.0.1:${process.env.PREVIEW_PORT}
  API      http://127.0.0.1:${process.env.API_PORT}
  Metro    http://127.0.0.1:8081
`);
  for (const [role, { email, password }] of Object.entries(logins)) {
    console.log(`  Sign in as ${role}: ${email} / ${password}`);
  }
  console.log();
}

/** Runs `commands` until Ctrl-C, or until one of them fails. */
async function runCommands(commands) {
  try {
    await concurrently(commands, {
      killOthersOn: ['failure'],
      prefixColors: ['auto'],
    }).result;
  } catch {
    process.exitCode = 1;
  }
}

module.exports = { APP_COMMANDS, printSummary, runCommands };
