import type { AnswerSchema } from './answer-schema';

export interface ModelRequest {
  /** Names the kind of request, such as `scan`. */
  task: string;
  /** Our own words. Users' text never goes here. */
  instructions: string;
  /** Users' and pages' text, which the model gets as JSON. */
  data: Record<string, unknown>;
  /** An upright JPEG. */
  image?: Buffer;
  schema: AnswerSchema;
  maxTokens: number;
  temperature: number;
}

/** The model that the operator hosts. The entry point hands it in. */
export abstract class LanguageModel {
  /** How many tokens a request and its answer may have together. */
  abstract readonly contextTokens: number;
  abstract readonly parallelCalls: number;

  /** Yields the answer's text as it is written. Aborting stops the model. */
  abstract write(
    request: ModelRequest,
    signal: AbortSignal,
  ): AsyncIterable<string>;
}
