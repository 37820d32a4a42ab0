import { Logger } from '@nestjs/common';
import axios from 'axios';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { ChatClient } from '../../server/src/ai/client/chat-client';
import { askDirectly, questionFor } from '../../server/test/ask-directly';
import { picture } from '../../server/test/pictures';
import { startLlamaServer } from './llama-server';
import { QUESTIONS } from './questions';

// The random model spends a token on every byte.
const SERVER_CONTEXT = 16_384;

let llama;
beforeAll(async () => {
  Logger.overrideLogger(false);
  llama = await startLlamaServer(SERVER_CONTEXT);
});
afterAll(() => llama?.stop());

const client = (settings = {}) =>
  new ChatClient({
    url: `${llama.origin}/v1`,
    name: 'a name that llama-server ignores',
    apiKey: llama.apiKey,
    contextTokens: 4096,
    parallelCalls: 1,
    ...settings,
  });

test('every question of the server is listed here', () => {
  const source = join(__dirname, '../../server/src');
  const tasks = readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter(file => /(?<!\.spec)\.ts$/.test(file))
    .map(file => readFileSync(join(source, file), 'utf8'))
    .flatMap(code => code.match(/(?<=\btask: ')[^']+/g) ?? []);

  expect(new Set(QUESTIONS.map(({ task }) => task))).toEqual(new Set(tasks));
});

test.each(QUESTIONS)(
  'the $task schema holds even a random model to a valid answer',
  async ({ check, ...question }) => {
    const model = client();
    for (let round = 0; round < 10; round += 1) {
      const temperature = round === 0 ? question.temperature : 1;
      const { answer, stages } = askDirectly(model, {
        ...question,
        temperature,
      });
      await answer;
      expect(stages()).toEqual(['reading', 'writing']);
    }
  },
);

test('long bounds and patterns do not make it drop the grammar', async () => {
  const schema = z.object({
    tips: z
      .string()
      .max(2000)
      .regex(/^[^]*$/),
    steps: z.array(z.string().max(100_000)).max(3000),
  });
  const { answer, stages } = askDirectly(client(), questionFor(schema));

  await expect(answer).resolves.toHaveProperty('tips');
  expect(stages()).not.toContain('retrying');
});

const endless = z.object({
  lines: z.array(z.string().min(700)).length(20),
});

test('an answer that reaches max_tokens is retried once, then is a 502', async () => {
  const question = questionFor(endless, { answerTokens: 5 });
  const { answer, stages } = askDirectly(client(), question);

  await expect(answer).rejects.toMatchObject({
    response: { statusCode: 502, code: 'model_invalid_answer' },
  });
  expect(stages()).toEqual(['reading', 'writing', 'retrying', 'writing']);
});

test('cancelling stops the generation', async () => {
  const { answer, writing, cancel } = askDirectly(
    client({ contextTokens: SERVER_CONTEXT }),
    questionFor(endless, { answerTokens: 3500 }),
  );
  await writing;
  cancel();
  await expect(answer).rejects.toMatchObject({ name: 'AbortError' });

  const headers = { Authorization: `Bearer ${llama.apiKey}` };
  let slot;
  do {
    const slots = `${llama.origin}/slots`;
    [slot] = (await axios.get(slots, { headers, proxy: false })).data;
  } while (slot.is_processing);
  // Left alone, it would have used up all of max_tokens.
  expect(slot.next_token[0].n_remain).toBeGreaterThan(0);
});

test('a prompt past the real context is refused', async () => {
  const data = { page: 'leek '.repeat(SERVER_CONTEXT) };
  const { answer } = askDirectly(
    client({ contextTokens: 1_000_000 }),
    questionFor(endless, { data }),
  );
  await expect(answer).rejects.toHaveProperty(
    'response.code',
    'too_long_for_model',
  );
});

test('a photo is refused, since this model cannot see', async () => {
  const image = await picture().jpeg().toBuffer();
  const { answer } = askDirectly(client(), questionFor(endless, { image }));
  await expect(answer).rejects.toHaveProperty(
    'response.code',
    'model_cannot_see',
  );
});

test('a wrong key is the operator’s fault, not the cook’s 401', async () => {
  const { answer } = askDirectly(
    client({ apiKey: 'wrong' }),
    questionFor(endless),
  );
  await expect(answer).rejects.toMatchObject({
    response: { statusCode: 502, code: 'model_misconfigured' },
  });
});
