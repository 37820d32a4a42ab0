import type { ModelFailure } from '../model/model-error';

/** What the model server said no with: an error status, or an error event. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    private readonly body: string,
  ) {
    // The body may quote a recipe, so it stays out of the message and the logs.
    super(`The model server answered ${status}`);
  }

  get stillLoading(): boolean {
    return this.status === 503 && /loading/i.test(this.body);
  }

  /** The failure to give the cook, and what the operator can do about it. */
  get meaning(): [ModelFailure, advice: string] {
    if (/image input is not supported|not a multimodal/i.test(this.body)) {
      return ['model_cannot_see', 'load a model that takes images'];
    }
    if (/context.(size|length)/i.test(this.body)) {
      return ['too_long_for_model', 'check MODEL_CONTEXT_TOKENS'];
    }
    if (this.status === 401 || this.status === 403) {
      return ['model_misconfigured', 'check MODEL_API_KEY'];
    }
    if (this.status === 404 || /model is required/.test(this.body)) {
      return ['model_misconfigured', 'check MODEL_URL and MODEL_NAME'];
    }
    if (this.status === 429 || this.status === 503) {
      return ['model_busy', 'lower MODEL_PARALLEL_CALLS if it goes on'];
    }
    return ['model_failed', 'its own log has the reason'];
  }
}
