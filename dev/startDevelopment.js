// Prepares the development database, then runs the API, Celery, Metro and the browser preview.
const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');

const { concurrently } = require('concurrently');

const { loadDevelopmentEnvironment } = require('./environment');
const logins = require('./logins.json');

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

function printSummary({ API_PORT, PREVIEW_PORT }) {
  console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}
  API      http://127.0.0.1:${API_PORT}
  Metro    http://127.0.0.1:8081
`);
  for (const [role, { email, password }] of Object.entries(logins)) {
    console.log(`  Sign in as ${role}: ${email} / ${password}`);
  }
  console.log();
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
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite dev/preview --clearScreen false' },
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

  printSummary(process.env);
  await concurrently(commands, {
    killOthersOn: ['failure'],
    prefixColors: ['auto'],
  }).result.catch(() => {
    process.exitCode = 1;
  });
}

main();
