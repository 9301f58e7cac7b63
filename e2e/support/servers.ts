import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveFiles from 'serve-handler';
import {
  copyTemplateDatabase,
  dropDatabase,
  getDatabaseUrl,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from '@/e2e/support/databases';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');
const HOST = '127.0.0.1';

type RunningServer = { url: string; stop: () => Promise<void> };

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

async function isHealthy(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the real server on a seeded, throwaway database. */
export async function startApiServer(): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const databaseName = copyTemplateDatabase();

  const serveArguments = ['-m', 'dev', 'serve', '--port', String(port), '--test-controls'];
  const serverProcess = spawn(PYTHON_PATH, serveArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName), PUBLIC_URL: url },
    stdio: 'ignore',
  });
  const exit = once(serverProcess, 'exit');
  await expect.poll(() => isHealthy(url), { timeout: 60_000 }).toBe(true);

  async function stop() {
    serverProcess.kill();
    await exit;
    dropDatabase(databaseName);
  }
  return { url, stop };
}

/** Serves the output of `npm run export:preview`. */
export async function startPreviewServer(): Promise<RunningServer> {
  const server = createServer((request, response) =>
    serveFiles(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    })
  );
  const port = await listenOnFreePort(server);

  async function stop() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { url: `http://${HOST}:${port}`, stop };
}
