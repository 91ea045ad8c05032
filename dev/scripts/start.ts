// `npm run dev`: prepares the database and the speech model, then runs the API, the worker and Metro.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

const PYTHON = path.resolve('server/.venv/bin/python');
const CLI = path.resolve('server/.venv/bin/councilbook');
const apiPort = process.env.API_PORT ?? '8000';
const metroPort = process.env.METRO_PORT ?? '8081';

/** A phone reaches this computer by its address on the local network. */
function getHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  return process.env.DEV_HOST ?? address ?? 'localhost';
}

const host = getHost();
const apiUrl = `http://${host}:${apiPort}`;
const previewUrl = `http://localhost:${metroPort}`;
const env = {
  ...process.env,
  PUBLIC_URL: apiUrl,
  PREVIEW_URL: previewUrl,
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  PYTHONUNBUFFERED: '1',
};

function runStep(command: string, ...commandArguments: string[]): void {
  const { status } = spawnSync(command, commandArguments, { cwd: 'server', env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

if (!existsSync(PYTHON)) {
  console.error('server/.venv is missing. Run `poetry -P server install` first.');
  process.exit(1);
}
runStep(PYTHON, '-m', 'dev', 'prepare-database');
runStep(CLI, 'download-models', '--model', process.env.SPEECH_MODEL ?? 'tiny');

console.log(`
Councilbook is starting. Ctrl-C stops it.

  Browser preview  ${previewUrl}
  Phone            open your development build (docs/phone-builds.md) and enter http://${host}:${metroPort}
  Sign in          choose a test login on the sign-in page, or use any address and read its code below
  Mail             ${apiUrl}/dev/outbox
`);

const bindAddress = ['localhost', '127.0.0.1'].includes(host) ? '127.0.0.1' : '0.0.0.0';
const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: 'server',
      env,
      command: `"${PYTHON}" -m dev run-api --host ${bindAddress} --port ${apiPort} --reload`,
    },
    { name: 'worker', cwd: 'server', env, command: `"${PYTHON}" -m dev run-worker` },
    { name: 'metro', env, command: `expo start dev --dev-client --port ${metroPort}` },
  ],
  { prefix: 'name', prefixColors: 'auto', killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
