import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveFiles from 'serve-handler';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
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

/** Returns the address of a new database on the server that DATABASE_URL names. */
function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///true_crime_story');
  url.pathname = `/true_crime_story_e2e_${randomUUID().slice(0, 8)}`;
  return url.href;
}

async function isHealthy(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the real server on a seeded, throwaway database. */
export async function startApiServer(): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: createDatabaseUrl(), PUBLIC_URL: url },
  };
  execFileSync(PYTHON_PATH, ['-m', 'dev', 'prepare'], options);

  const serveArguments = ['-m', 'dev', 'serve', '--port', String(port), '--test-controls'];
  const serverProcess = spawn(PYTHON_PATH, serveArguments, { ...options, stdio: 'ignore' });
  const exit = once(serverProcess, 'exit');
  await expect.poll(() => isHealthy(url), { timeout: 60_000 }).toBe(true);

  async function stop() {
    serverProcess.kill();
    await exit;
    execFileSync(PYTHON_PATH, ['-m', 'dev', 'drop'], options);
  }
  return { url, stop };
}

/** Serves the output of `npm run export:preview`. */
export async function startPreviewServer(): Promise<RunningServer> {
  const server = createServer((request, response) =>
    serveFiles(request, response, {
      public: path.join(REPOSITORY_ROOT, 'dev/dist'),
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
