// The server needs decorator metadata, which Playwright's compiler doesn't write.
import type { Script } from '../../server/test/scripted-model';
import {
  startTestServer,
  type TestServer,
} from '../../server/test/test-server';
import { watchAiCalls } from './watchAiCalls';

const commandsOf = (server: TestServer) => ({
  url: () => server.url,
  sql: server.sql,
  befriend: server.befriend,
  nextMail: (to: string) => server.mailer.next(to),
  scriptModel: (...scripts: Script[]) => server.model.script(...scripts),
  hangUpAiCalls: watchAiCalls(server.app.getHttpServer()),
  resetModel: () => server.model.reset(),
  modelRequests: () => server.model.requests,
  runningModelCalls: () => server.model.running,
});

export type Commands = ReturnType<typeof commandsOf>;

const starting = startTestServer();
const ready = starting.then(commandsOf);

process.on('message', async ({ id, name, args }) => {
  const commands = await ready;
  try {
    process.send?.({ id, result: await commands[name](...args) });
  } catch (error) {
    process.send?.({ id, error: String(error) });
  }
});

process.once('disconnect', async () => {
  await (await starting).close();
  process.exit();
});
