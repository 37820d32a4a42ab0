import { Injectable } from '@nestjs/common';
import type { AiProgress } from '../../../../shared/schemas/ai';
import { LanguageModel, type ModelRequest } from './language-model';
import { modelError, UnusableAnswer } from './model-error';
import { ModelQueue } from './model-queue';
import { NoModel } from './no-model';
import { parseAnswer } from './parse-answer';
import { ProgressMeter } from './progress-meter';
import { type Question, toPrompt } from './question';
import { estimateDataTokens, estimateTokens } from './tokens';

/** Who asks, how to tell that they left, and where progress goes. */
export interface ModelCall {
  userId: string;
  signal: AbortSignal;
  report: (progress: AiProgress) => void;
}

// For the chat template and for what a retry adds.
const SPARE_TOKENS = 150;
const LONGEST_FAULT = 200;

@Injectable()
export class ModelService {
  constructor(
    private readonly model: LanguageModel,
    private readonly queue: ModelQueue,
  ) {}

  get available(): boolean {
    return !(this.model instanceof NoModel);
  }

  /** How many more tokens of data or picture the question has room for. */
  roomLeft<Answer>(question: Question<Answer>): number {
    return this.freeTokens(question) - 2 * question.answerTokens;
  }

  /** Waits its turn, asks, and asks once more if the answer is unusable. */
  async ask<Answer>(
    question: Question<Answer>,
    { userId, signal, report }: ModelCall,
  ): Promise<Answer> {
    const maxTokens = this.answerLimit(question);
    const meter = new ProgressMeter(question.answerTokens, report);

    const attempt = async (fault?: string): Promise<Answer> => {
      meter.enter(fault ? 'retrying' : 'reading');
      try {
        const request = { ...toPrompt(question, fault), maxTokens };
        return parseAnswer(await this.read(request, signal, meter), question);
      } catch (error) {
        if (!(error instanceof UnusableAnswer)) throw error;
        if (fault) throw modelError('model_invalid_answer');
        return attempt(error.message.slice(0, LONGEST_FAULT).toWellFormed());
      }
    };

    if (this.queue.busy) meter.enter('queued');
    return this.queue.run(userId, signal, () => attempt());
  }

  private async read(
    request: ModelRequest,
    signal: AbortSignal,
    meter: ProgressMeter,
  ): Promise<string> {
    let text = '';
    for await (const piece of this.model.write(request, signal)) {
      text += piece;
      meter.written(text);
    }
    return text;
  }

  /** Room for a long answer, but an end to a model that repeats itself. */
  private answerLimit<Answer>(question: Question<Answer>): number {
    const free = this.freeTokens(question);
    // Ollama would cut the prompt silently, and the model would invent the rest.
    if (free < question.answerTokens) throw modelError('too_long_for_model');
    return Math.min(free, 4 * question.answerTokens);
  }

  private freeTokens<Answer>(question: Question<Answer>): number {
    if (!this.available) throw modelError('no_model');
    const { instructions, data } = toPrompt(question);
    const used =
      estimateTokens(instructions) +
      estimateDataTokens(data) +
      (question.imageTokens ?? 0);
    return this.model.contextTokens - used - SPARE_TOKENS;
  }
}
