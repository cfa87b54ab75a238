// Prepares the development database, then runs the API, Celery, Metro and the browser preview.
const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');

const { APP_COMMANDS, printSummary, runCommands } = require('./commands');
const { loadDevelopmentEnvironment } = require('./environment');

const DEFAULT_REDIS_PORT = 6379;
const CONNECT_TIMEOUT_MS = 2000;

function prepareDatabase() {
  const { status, error } = spawnSync(
    'poetry',
    [
      '-P',
      'server',
      'run',
      'python',
      '-m',
      'dev.prepare_database',
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit' },
  );
  if (error) {
    console.error(`Cannot run poetry: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(1);
  }
}

async function isRedisReachable(redisUrl) {
  const { hostname, port } = new URL(redisUrl);
  const socket = net.connect(port || DEFAULT_REDIS_PORT, hostname);
  try {
    await once(socket, 'connect', {
      signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
    });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function main() {
  loadDevelopmentEnvironment();
  prepareDatabase();

  const commands = [
    {
      name: 'api',
      // All interfaces, so that a phone on the same network can connect.
      command: `poetry -C server run uvicorn kilotill.main:app --host 0.0.0.0 --port ${process.env.API_PORT} --reload --reload-dir kilotill --no-access-log`,
    },
    ...APP_COMMANDS,
  ];
  if (await isRedisReachable(process.env.REDIS_URL)) {
    fs.mkdirSync('artifacts', { recursive: true });
    commands.push({
      name: 'worker',
      command:
        'poetry -C server run celery --quiet -A kilotill.worker worker --beat --concurrency 1 --schedule ../artifacts/celery-schedule',
    });
  } else {
    console.warn(
      'Redis is not reachable at REDIS_URL: running without live updates and the worker.',
    );
  }

  printSummary();
  await runCommands(commands);
}

main();
