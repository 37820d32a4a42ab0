import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { join } from 'node:path';
import { signUp } from '../../server/test/cooks';
import type { Commands } from './serverProcess';

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The real server with a scripted model, in a process and on a database of its own. */
export async function startServer() {
  const child = fork(join(__dirname, 'serverProcess.ts'), {
    execArgv: ['-r', '@swc-node/register'],
  });

  const remote =
    <Name extends keyof Commands>(name: Name) =>
    async (
      ...args: Parameters<Commands[Name]>
    ): Promise<Awaited<ReturnType<Commands[Name]>>> => {
      const id = randomUUID();
      child.send({ id, name, args });
      for await (const [reply] of on(child, 'message', { close: ['exit'] })) {
        if (reply.id !== id) continue;
        if (reply.error) throw new Error(reply.error);
        return reply.result;
      }
      throw new Error('The server stopped');
    };

  const url = await remote('url')();
  return {
    url,
    signUp: (displayName?: string) => signUp(url, displayName),
    befriend: remote('befriend'),
    sql: remote('sql'),
    nextMail: remote('nextMail'),
    hangUpAiCalls: remote('hangUpAiCalls'),
    model: {
      script: remote('scriptModel'),
      reset: remote('resetModel'),
      requests: remote('modelRequests'),
      running: remote('runningModelCalls'),
    },
    async close() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
