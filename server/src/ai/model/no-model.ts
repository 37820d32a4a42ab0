import { LanguageModel } from './language-model';
import { modelError } from './model-error';

/** What a server without `MODEL_URL` has. */
export class NoModel extends LanguageModel {
  readonly contextTokens = 0;
  readonly parallelCalls = 1;

  write(): never {
    throw modelError('no_model');
  }
}
