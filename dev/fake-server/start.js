// Runs the app on the fake server. It needs neither PostgreSQL, Redis nor Python.
const readline = require('node:readline');

const { APP_COMMANDS, printSummary, runCommands } = require('../commands');
const { loadDevelopmentEnvironment } = require('../environment');
const { FakeServer, MODES } = require('./FakeServer');

async function main() {
  loadDevelopmentEnvironment();
  const server = new FakeServer();
  // All interfaces, so that a phone on the same network can connect.
  await server.start({ host: '0.0.0.0', port: process.env.API_PORT });

  const printMode = () =>
    console.log(
      `The server is ${server.mode}. To switch, enter: ${MODES.join(', ')}`,
    );
  const input = readline
    .createInterface({ input: process.stdin })
    .on('line', line => {
      server.mode = MODES.includes(line.trim()) ? line.trim() : server.mode;
      printMode();
    });

  printSummary();
  printMode();
  await runCommands(APP_COMMANDS);
  input.close();
  server.stop();
}

main();
