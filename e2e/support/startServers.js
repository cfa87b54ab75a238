// Playwright's global setup: a new database, two API processes and a production build of the preview.
const { execFile, spawn } = require('node:child_process');
const { once } = require('node:events');
const { promisify } = require('node:util');

const { expect } = require('@playwright/test');

const { loadDevelopmentEnvironment } = require('../../dev/environment');
const { PORTS } = require('./addresses');

const VITE_OPTIONS = { root: 'dev/preview', logLevel: 'error' };

function configureEnvironment(name) {
  loadDevelopmentEnvironment();
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname = name;
  Object.assign(process.env, PORTS, {
    DATABASE_URL: databaseUrl.href,
    TASK_QUEUE: name,
    BCRYPT_ROUNDS: 4,
  });
}

function runPythonModule(...command) {
  return promisify(execFile)('poetry', [
    '-P',
    'server',
    'run',
    'python',
    '-m',
    ...command,
  ]);
}

function prepareDatabase() {
  // Tests register their own businesses; only the screenshots show the demo data.
  const options = process.argv.includes('--project=screenshots')
    ? []
    : ['--empty'];
  return runPythonModule('dev.prepare_database', ...options);
}

function startServerProcess(...command) {
  const child = spawn('poetry', ['-C', 'server', 'run', ...command], {
    stdio: 'inherit',
  });
  process.on('exit', () => child.kill());
  return child;
}

function waitUntilHealthy(port) {
  return expect(async () => {
    const response = await fetch(`http://127.0.0.1:${port}/health`);
    expect(await response.json()).toMatchObject({
      status: 'ok',
      isRedisConnected: true,
    });
  }).toPass({ timeout: 180_000, intervals: [200] });
}

module.exports = async function startServers() {
  const runName = `kilotill_e2e_${Date.now()}`;
  configureEnvironment(runName);
  const vite = await import('vite');
  await Promise.all([prepareDatabase(), vite.build(VITE_OPTIONS)]);

  const apiPorts = [PORTS.API_PORT, PORTS.SECOND_API_PORT];
  const processes = apiPorts.map(port =>
    startServerProcess(
      'uvicorn',
      'kilotill.main:app',
      `--port=${port}`,
      '--log-level=warning',
    ),
  );
  processes.push(
    startServerProcess(
      'celery',
      '--quiet',
      '--app=kilotill.worker',
      'worker',
      '--pool=solo',
    ),
  );

  await Promise.all(apiPorts.map(waitUntilHealthy));
  const preview = await vite.preview({ ...VITE_OPTIONS, logLevel: 'silent' });

  return async function stopServers() {
    await Promise.all(
      processes.map(child => child.kill() && once(child, 'exit')),
    );
    await preview.close();
    await runPythonModule('dev.drop_database', runName);
  };
};
