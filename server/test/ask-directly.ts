import type { z } from 'zod';
import type { AiProgress } from '../../shared/schemas/ai';
import type { LanguageModel } from '../src/ai/model/language-model';
import { ModelQueue } from '../src/ai/model/model-queue';
import { ModelService } from '../src/ai/model/model.service';
import type { Question } from '../src/ai/model/question';

export const questionFor = <Answer>(
  schema: z.ZodType<Answer>,
  changes: Partial<Question<Answer>> = {},
): Question<Answer> => ({
  task: 'test',
  instructions: 'Name a dish.',
  data: {},
  schema,
  answerTokens: 100,
  temperature: 0,
  ...changes,
});

const queues = new WeakMap<LanguageModel, ModelQueue>();

/** Asks a model as a route would, with no server around it. */
export function askDirectly<Answer>(
  model: LanguageModel,
  question: Question<Answer>,
  userId = 'a cook',
) {
  const queue = queues.get(model) ?? new ModelQueue(model);
  queues.set(model, queue);

  const caller = new AbortController();
  const progress: AiProgress[] = [];
  let onWriting = () => {};
  const writing = new Promise<void>(resolve => (onWriting = resolve));
  const answer = new ModelService(model, queue).ask(question, {
    userId,
    signal: caller.signal,
    report(event) {
      progress.push(event);
      if (event.stage === 'writing') onWriting();
    },
  });
  const stages = () =>
    progress
      .map(({ stage }) => stage)
      .filter((stage, index, all) => stage !== all[index - 1]);

  return { answer, writing, progress, stages, cancel: () => caller.abort() };
}
