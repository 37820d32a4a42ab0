import { setTimeout } from 'node:timers/promises';
import { connectModel } from '../../server/src/ai/model/connect-model';
import {
  finish,
  MOCK_NAME,
  piece,
  startMockModelServer,
} from '../../server/test/mock-model-servers';
import { startTestServer } from '../../server/test/test-server';
import { paths } from '../../services/api/paths';
import { Session } from '../../services/session/Session';
import { MemoryDevice } from '../device/MemoryDevice';
import { newCook } from '../device/TestPhone';

const DISH = {
  title: 'Omelette',
  servings: 2,
  ingredients: ['4 eggs'],
  steps: ['Fry.'],
};

// In real time, so that no timer of the app, the server or Node is left out.
test('a model that is silent for 75 s is asked once, and the app gets its recipe', async () => {
  const ollama = await startMockModelServer('Ollama', {
    async generate(response) {
      await setTimeout(75_000);
      response.end(piece(JSON.stringify(DISH)) + finish());
    },
  });
  const model = connectModel({
    url: `${ollama.url}/v1`,
    name: MOCK_NAME,
    contextTokens: 4096,
    parallelCalls: 1,
  });
  const server = await startTestServer({ model });
  const session = new Session(new MemoryDevice(server.url));
  try {
    await session.start();
    await session.signUp(newCook());
    const { api } = session.state.get().account;
    const draft = await api.stream(paths.aiFridge, {
      ingredients: ['egg'],
      servings: 2,
    });

    expect(draft.title).toBe('Omelette');
    expect(ollama.chats).toHaveLength(1);
  } finally {
    await session.close();
    await server.close();
    await ollama.close();
  }
});
