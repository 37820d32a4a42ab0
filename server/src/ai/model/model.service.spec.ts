import fc from 'fast-check';
import { z } from 'zod';
import { askDirectly, questionFor } from '../../../test/ask-directly';
import { ScriptedModel } from '../../../test/scripted-model';
import { toAnswerSchema } from './answer-schema';
import { dataAsJson } from './data-as-json';
import { QUEUE_LIMITS } from './model-queue';
import { estimateDataTokens, takeWithin } from './tokens';

const SOUP = { title: 'Leek soup' };
const schema = z.object({ title: z.string().min(1).max(120) });

let model;
beforeEach(() => (model = new ScriptedModel({ parallelCalls: 1 })));

const ask = (changes, userId) =>
  askDirectly(model, questionFor(schema, changes), userId);
const failureOf = ({ answer }) =>
  answer.catch(({ response }) => `${response.statusCode} ${response.code}`);

describe('an answer', () => {
  test.each([
    '```json\n{"title":"Leek soup"}\n```',
    'Here you are:\n```\n{"title":"Leek soup"}\n```\nEnjoy!',
    '<think>\nSoup {or} stew?\n</think>\n{"title":"Leek soup"}',
    'Soup {or} stew?\n</think>\n{"title":"Leek soup"}',
    'Here you are: {"title":"Leek soup"} Enjoy!',
  ])('is unwrapped without using the retry: %j', async text => {
    model.script({ text });
    expect(await ask().answer).toEqual(SOUP);
    expect(model.requests).toHaveLength(1);
  });

  test.each([
    ['no JSON', { text: 'Leek soup' }],
    ['empty', { text: '' }],
    ['the wrong shape', { answer: { name: 'Leek soup' } }],
    ['past a bound that was not sent', { answer: { title: 'x'.repeat(121) } }],
  ])('that is %s is retried once, then is a 502', async (_, bad) => {
    model.script(bad, { answer: SOUP }, bad, bad, { answer: SOUP });
    expect(await ask().answer).toEqual(SOUP);
    expect(await failureOf(ask())).toBe('502 model_invalid_answer');
    expect(model.requests).toHaveLength(4);
  });

  test('that fails its check is retried with the fault as data', async () => {
    model.script({ answer: { title: 'Ham pie' } }, { answer: SOUP });
    const check = ({ title }) =>
      /Ham/.test(title) ? `No ${title}` : undefined;
    expect(await ask({ check }).answer).toEqual(SOUP);

    const retry = model.requests[1];
    expect(retry.data.refusedBecause).toBe('No Ham pie');
    expect(retry.instructions).not.toContain('Ham pie');
    expect(retry.temperature).toBeGreaterThan(0);
  });

  test('reports progress that never falls, and the title once it is known', async () => {
    model.script({ text: 'x'.repeat(200) }, { answer: SOUP });
    const { answer, progress, stages } = ask();
    await answer;

    expect(stages()).toEqual(['reading', 'writing', 'retrying', 'writing']);
    const fractions = progress.map(({ fraction }) => fraction);
    expect(fractions).toEqual(fractions.toSorted());
    expect(progress.at(-1).title).toBe('Leek soup');
  });
});

describe('the queue', () => {
  let blocker;
  beforeEach(async () => {
    model.script({ text: '{', hang: true }, { answer: SOUP, repeat: true });
    blocker = ask({}, 'blocker');
    blocker.answer.catch(() => {});
    await blocker.writing;
  });

  const askAs = userId => ask({ data: { userId } }, userId);
  const drain = calls => {
    blocker.cancel();
    return Promise.all(calls.map(({ answer }) => answer));
  };
  const served = () => model.requests.slice(1).map(({ data }) => data.userId);

  test('serves each cook’s first call before anyone’s second', async () => {
    const calls = ['ann', 'ann', 'ann', 'bo'].map(askAs);
    expect(calls[3].stages()).toEqual(['queued']);
    await drain(calls);
    expect(served()).toEqual(['ann', 'bo', 'ann', 'ann']);
  });

  test('never sends a call that was cancelled while it waited', async () => {
    const [ann, bo] = ['ann', 'bo'].map(askAs);
    ann.cancel();
    await expect(ann.answer).rejects.toMatchObject({ name: 'AbortError' });
    await drain([bo]);
    expect(served()).toEqual(['bo']);
  });

  test('refuses at once when it is full, and recovers', async () => {
    const calls = Array.from({ length: QUEUE_LIMITS.waiting }, (_, n) =>
      askAs(`cook ${n}`),
    );
    expect(await failureOf(askAs('late'))).toBe('503 model_busy');
    await drain(calls);
    expect(await askAs('late').answer).toEqual(SOUP);
  });

  test('does not let one cook fill it', async () => {
    const calls = Array(QUEUE_LIMITS.perCook).fill('ann').map(askAs);
    expect(await failureOf(askAs('ann'))).toBe('429 too_many_model_calls');
    await drain([...calls, askAs('bo')]);
    expect(await askAs('ann').answer).toEqual(SOUP);
  });
});

test('the schema that is sent has no bound that breaks a grammar', () => {
  const sent = toAnswerSchema(
    z.object({
      id: z.uuid(),
      steps: z.array(z.string().max(2000).regex(/\S/)).max(300),
      meals: z.array(z.string()).length(14),
    }),
  );
  const items = { type: 'string' };
  expect(sent.properties).toEqual({
    id: { type: 'string' },
    steps: { type: 'array', items },
    meals: { type: 'array', items, minItems: 14, maxItems: 14 },
  });
});

test('any text reaches the model unchanged, and any list is cut to its room', () => {
  const text = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom('\\', '"', '<|', '<s', '[INST]', ' leek'),
    ),
  });
  fc.assert(
    fc.property(fc.array(text), fc.nat(300), (lines, room) => {
      expect(JSON.parse(dataAsJson({ lines }))).toEqual({ lines });
      const brackets = 2;
      expect(estimateDataTokens(takeWithin(lines, room))).toBeLessThanOrEqual(
        room + brackets,
      );
    }),
    { seed: 11 },
  );
});
