import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  LanguageModel,
  type ModelRequest,
} from '../src/ai/model/language-model';
import { modelError, type ModelFailure } from '../src/ai/model/model-error';

/** One reply. Plain data, so that a browser test can send it to another process. */
export interface Script {
  /** Only for requests of this task. */
  task?: string;
  /** Only for requests whose data holds this text. */
  when?: string;
  /** Stays for later requests too. */
  repeat?: boolean;
  /** Written as JSON. */
  answer?: unknown;
  /** Written as it is. */
  text?: string;
  /** The silence before the first word. */
  delayMs?: number;
  /** After the text, says nothing more until the call is cancelled. */
  hang?: boolean;
  fail?: ModelFailure;
}

const PIECES = /[^]{1,24}/gu;

/** Gives each request the first script that fits it. With none, it is unreachable. */
export class ScriptedModel extends LanguageModel {
  readonly contextTokens: number;
  readonly parallelCalls: number;
  requests: ModelRequest[] = [];
  /** How many calls are being answered now. */
  running = 0;
  private scripts: Script[] = [];

  constructor({ contextTokens = 4096, parallelCalls = 8 } = {}) {
    super();
    this.contextTokens = contextTokens;
    this.parallelCalls = parallelCalls;
  }

  script(...scripts: Script[]) {
    this.scripts.push(...scripts);
  }

  reset() {
    this.scripts = [];
    this.requests = [];
  }

  async *write(request: ModelRequest, signal: AbortSignal) {
    this.requests.push(request);
    const { answer, text, delayMs, hang, fail } = this.take(request);
    this.running += 1;
    try {
      if (delayMs) await sleep(delayMs, null, { signal });
      yield* (text ?? JSON.stringify(answer))?.match(PIECES) ?? [];
      if (fail) throw modelError(fail);
      if (hang && !signal.aborted) await once(signal, 'abort');
      signal.throwIfAborted();
    } finally {
      this.running -= 1;
    }
  }

  private take(request: ModelRequest): Script {
    const data = JSON.stringify(request.data);
    const index = this.scripts.findIndex(
      ({ task = request.task, when = '' }) =>
        task === request.task && data.includes(when),
    );
    const script = this.scripts[index];
    if (!script) throw modelError('model_unreachable');
    if (!script.repeat) this.scripts.splice(index, 1);
    return script;
  }
}
