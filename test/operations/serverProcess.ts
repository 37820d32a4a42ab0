import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { scripts } from '../../server/package.json';

export const PROJECT = join(__dirname, '../..');
export const JWT_SECRET = randomBytes(48).toString('base64');

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The production build as a process of its own. Rejects with its output if it exits instead. */
export async function startServerProcess(
  settings: Record<string, string | undefined>,
  { command = scripts.start, cwd = join(PROJECT, 'server') } = {},
) {
  const { PATH, HOME, PGUSER, PGPASSWORD } = process.env;
  const child = spawn('sh', ['-c', command], {
    cwd,
    env: { PATH, HOME, PGUSER, PGPASSWORD, JWT_SECRET, PORT: '0', ...settings },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (output += chunk));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /Listening on (http[^"\s]+)/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    exitCode.then(code => reject(new Error(`Exit code ${code}: ${output}`)));
  });

  return {
    url,
    pid: child.pid as number,
    output: () => output,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
