import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { type AddressInfo, createServer, type Server } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { createPreviewServer, exportPreview } from './previewServer';
import { synthesizeMicrophoneFile } from './speech';

const PYTHON = path.resolve('server/.venv/bin/python');
const DATA_DIRECTORY = path.resolve('.data/e2e');

async function listenOnFreePort(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts the real API, worker and recognizer with their own database, ports and Redis keys, and
 * returns the teardown. Their logs are in .data/e2e.
 */
export default async function startStack() {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  synthesizeMicrophoneFile();
  const previewServer = createPreviewServer();
  const previewUrl = `http://127.0.0.1:${await listenOnFreePort(previewServer)}`;
  const apiPort = await findFreePort();
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const instanceName = `councilbook_e2e_${process.pid}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  databaseUrl.pathname = instanceName;
  const options = {
    cwd: 'server',
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      REDIS_KEY_PREFIX: instanceName,
      PUBLIC_URL: apiUrl,
      PREVIEW_URL: previewUrl,
      DATA_DIRECTORY: path.join(DATA_DIRECTORY, instanceName),
    },
  };
  const runCommand = (command: string) => promisify(execFile)(PYTHON, ['-m', 'dev', command], options);

  function startProcess(command: string, ...commandArguments: string[]) {
    const log = openSync(path.join(DATA_DIRECTORY, `${command}.log`), 'w');
    return spawn(PYTHON, ['-m', 'dev', command, ...commandArguments], {
      ...options,
      stdio: ['ignore', log, log],
    });
  }

  await Promise.all([exportPreview(), runCommand('prepare-database')]);
  const processes = [startProcess('run-api', `--port=${apiPort}`), startProcess('run-worker')];
  process.on('exit', () => processes.forEach((child) => child.kill('SIGKILL')));
  await expect(async () => expect((await fetch(`${apiUrl}/health/ready`)).ok).toBe(true)).toPass({
    timeout: 120_000,
  });
  Object.assign(process.env, { E2E_API_URL: apiUrl, E2E_PREVIEW_URL: previewUrl });

  return async () => {
    processes.forEach((child) => child.kill());
    previewServer.close();
    await runCommand('delete-data');
  };
}
