import { setTimeout as sleep } from 'node:timers/promises';
import {
  LanguageModel,
  type ModelRequest,
} from '../../server/src/ai/model/language-model';
import { menuAnswers } from './menu-answers';
import { type Random, seededRandom } from './random';
import { readingAnswers } from './reading-answers';
import { recipeAnswers } from './recipe-answers';

const ANSWERS: Record<string, (data: never, random: Random) => unknown> = {
  ...menuAnswers,
  ...readingAnswers,
  ...recipeAnswers,
};

const TOKEN = /[^]{1,4}/gu;

/** Answers from a small cookbook, at a model's pace, for trying the app without one. */
export class StandInModel extends LanguageModel {
  readonly contextTokens = 8192;
  readonly parallelCalls: number;
  private readonly tokensPerSecond: number;
  private calls = 0;

  constructor({ tokensPerSecond = 90, parallelCalls = 4 } = {}) {
    super();
    this.tokensPerSecond = tokensPerSecond;
    this.parallelCalls = parallelCalls;
  }

  async *write({ task, data }: ModelRequest, signal: AbortSignal) {
    const answer = ANSWERS[task];
    if (!answer) throw new Error(`The stand-in has no answer for "${task}"`);
    const random = seededRandom(JSON.stringify([this.calls++, data]));
    const text = JSON.stringify(answer(data as never, random));

    let due = performance.now();
    for (const [token] of text.matchAll(TOKEN)) {
      due += 1000 / this.tokensPerSecond;
      const wait = due - performance.now();
      if (wait > 0) await sleep(wait, null, { signal });
      yield token;
    }
  }
}
