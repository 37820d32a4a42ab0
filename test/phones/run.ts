import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const root = path.join(__dirname, '../..');

/** Runs a program in the project's root. Its output is shown only if it fails. */
export function run(program: string, args: string[]) {
  return execFileSync(program, args, {
    cwd: root,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runReactNative(script: string, args: string[]) {
  const folder = path.dirname(require.resolve('react-native/package.json'));
  return run(process.execPath, [path.join(folder, script), ...args]);
}
