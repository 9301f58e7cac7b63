import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export function createDatabaseName(): string {
  return `true_crime_story_e2e_${randomUUID().slice(0, 8)}`;
}

/** Returns the address of a database on the server that DATABASE_URL names. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${name}`;
  return url.href;
}

function executeSql(statement: string): void {
  execFileSync('psql', ['--dbname', getDatabaseUrl('postgres'), '--command', statement]);
}

/** Creates the database if it is missing, then migrates and seeds it. */
export function prepareDatabase(name: string): void {
  execFileSync(PYTHON_PATH, ['-m', 'dev', 'prepare'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(name) },
  });
}

/** Copies the database that the global set-up seeded, and returns the copy's name. */
export function copyTemplateDatabase(): string {
  const name = createDatabaseName();
  executeSql(`CREATE DATABASE "${name}" TEMPLATE "${process.env.E2E_TEMPLATE_DATABASE}"`);
  return name;
}

export function dropDatabase(name: string): void {
  executeSql(`DROP DATABASE "${name}" WITH (FORCE)`);
}
