import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { randomModel } from './random-model';

/** Starts `llama-server` from PATH on loopback, with a random-weight model. */
export async function startLlamaServer(contextTokens: number) {
  const directory = await mkdtemp(join(tmpdir(), 'ladlebook-model-'));
  const model = join(directory, 'random.gguf');
  await writeFile(model, randomModel());

  const apiKey = randomUUID();
  const flags = {
    model,
    host: '127.0.0.1',
    port: 0,
    'api-key': apiKey,
    'ctx-size': contextTokens,
    'chat-template': 'chatml',
    parallel: 1,
    threads: 1,
    seed: 1,
  };
  const server = spawn(
    'llama-server',
    Object.entries(flags).flatMap(([name, value]) => [`--${name}`, `${value}`]),
    {
      stdio: ['ignore', 'ignore', 'pipe'],
      env: { PATH: process.env.PATH, HOME: directory, OMP_NUM_THREADS: '1' },
    },
  );
  await once(server, 'spawn');
  const exited = once(server, 'exit');

  const origin = await new Promise<string>((resolve, reject) => {
    let log = '';
    server.stderr.on('data', text => {
      const [, address] = /listening on (http\S+)\s/.exec((log += text)) ?? [];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error(`llama-server stopped:\n${log}`)));
  });

  async function stop() {
    server.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true });
  }
  return { origin, apiKey, stop };
}
