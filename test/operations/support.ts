import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createThrowawayDatabase, onServer } from '../../server/test/postgres';
import { PROJECT, startServerProcess } from './serverProcess';

const cleanUps: (() => Promise<unknown>)[] = [];

/** What a test makes through this file is undone after it, last first. */
export const afterThisTest = (cleanUp: () => Promise<unknown>) =>
  cleanUps.unshift(cleanUp);

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

export async function newDatabase() {
  const database = await createThrowawayDatabase();
  afterThisTest(database.drop);
  return {
    ...database,
    cutConnections: () =>
      onServer(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [database.name],
      ),
  };
}

export async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'ladlebook-'));
  afterThisTest(() => rm(folder, { recursive: true }));
  return folder;
}

export async function newServer(
  ...options: Parameters<typeof startServerProcess>
) {
  const server = await startServerProcess(...options);
  afterThisTest(() => server.stop());
  return server;
}

export async function until(condition: () => unknown) {
  const deadline = Date.now() + 60_000;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${condition}`);
    await setTimeout(20);
  }
}

/** The first shell block under a heading of the operator's page. */
export function documentedSteps(heading: string): string {
  const page = readFileSync(join(PROJECT, 'docs/operating.md'), 'utf8');
  const steps = page.split(`# ${heading}\n`)[1]?.match(/```sh\n(.*?)```/s)?.[1];
  if (!steps) throw new Error(`The page has no steps under "${heading}"`);
  return steps;
}

export const runShell = (
  script: string,
  cwd: string,
  env: Record<string, string>,
) =>
  promisify(exec)(`set -e\n${script}`, {
    cwd,
    env: { ...process.env, ...env },
  });
