import { Logger } from '@nestjs/common';
import axios, { type AxiosInstance } from 'axios';
import { Agent as HttpAgent } from 'node:http';
import { Agent as HttpsAgent } from 'node:https';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '../../common/api-error';
import { LanguageModel, type ModelRequest } from '../model/language-model';
import { modelError, UnusableAnswer } from '../model/model-error';
import { readChatReply } from './chat-reply';
import { toChatRequest } from './chat-request';
import type { ModelSettings } from './model-settings';
import { Refusal } from './refusal';
import { isBlind } from './vision';

// Loading a model and reading a photo can take a CPU minutes before the first word.
const PATIENCE = { silenceMs: 10 * 60_000, loadingPollMs: 1000 };
const MOST_LOADING_POLLS = 100;

/** Speaks the OpenAI-compatible chat protocol to Ollama, llama-server or vLLM. */
export class ChatClient extends LanguageModel {
  readonly contextTokens: number;
  readonly parallelCalls: number;
  private readonly logger = new Logger(ChatClient.name);
  private readonly http: AxiosInstance;

  constructor(
    private readonly settings: ModelSettings,
    private readonly patience = PATIENCE,
  ) {
    super();
    const { url, apiKey } = settings;
    this.contextTokens = settings.contextTokens;
    this.parallelCalls = settings.parallelCalls;
    // Not fetch, which gives up after five silent minutes.
    this.http = axios.create({
      baseURL: url,
      headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
      // llama-server drops a kept connection as the next stream begins.
      httpAgent: new HttpAgent({ keepAlive: false }),
      httpsAgent: new HttpsAgent({ keepAlive: false }),
      proxy: false,
      maxRedirects: 0,
      validateStatus: null,
    });
  }

  async *write(request: ModelRequest, cancelled: AbortSignal) {
    const silence = new AbortController();
    const timer = setTimeout(() => silence.abort(), this.patience.silenceMs);
    const signal = AbortSignal.any([cancelled, silence.signal]);
    try {
      for await (const piece of await this.openOnceLoaded(request, signal)) {
        timer.refresh();
        if (piece) yield piece;
      }
    } catch (error) {
      cancelled.throwIfAborted();
      throw signal.aborted ? modelError('model_silent') : this.explain(error);
    } finally {
      clearTimeout(timer);
    }
  }

  /** Ollama holds a request while it loads a model; llama-server refuses it. */
  private async openOnceLoaded(request: ModelRequest, signal: AbortSignal) {
    for (let polls = 0; ; polls += 1) {
      try {
        return await this.open(request, signal);
      } catch (error) {
        const loading = error instanceof Refusal && error.stillLoading;
        if (!loading || polls === MOST_LOADING_POLLS) throw error;
        await sleep(this.patience.loadingPollMs, null, { signal });
      }
    }
  }

  private async open(request: ModelRequest, signal: AbortSignal) {
    if (request.image && (await isBlind(this.http, this.settings, signal))) {
      throw modelError('model_cannot_see');
    }
    const {
      status,
      headers,
      data: body,
    } = await this.http.post<Readable>(
      '/chat/completions',
      toChatRequest(request, this.settings.name),
      { responseType: 'stream', signal },
    );
    if (status !== 200) throw new Refusal(status, await text(body));
    return readChatReply(body, String(headers['content-type']));
  }

  private explain(error: unknown): Error {
    if (error instanceof ApiError || error instanceof UnusableAnswer) {
      return error;
    }
    if (error instanceof Refusal) {
      const [failure, advice] = error.meaning;
      this.logger.warn(`${error.message}: ${advice}`);
      return modelError(failure);
    }
    const { code, name } = error as NodeJS.ErrnoException;
    this.logger.warn(`No answer from the model server (${code ?? name})`);
    return modelError(code ? 'model_unreachable' : 'model_failed');
  }
}
