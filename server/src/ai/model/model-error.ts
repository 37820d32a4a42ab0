import { ApiError } from '../../common/api-error';

const FAILURES = {
  no_model: [503, 'This server has no AI model set up'],
  model_busy: [503, 'The model is busy. Try again in a few minutes.'],
  model_unreachable: [503, "The server can't reach its model right now"],
  model_silent: [504, 'The model stopped answering. Please try again.'],
  model_cannot_see: [503, "This server's model can't read photos"],
  model_misconfigured: [502, "This server's model isn't set up correctly"],
  model_failed: [502, 'The model ran into a problem. Please try again.'],
  model_invalid_answer: [
    502,
    "The model didn't give a usable answer. Please try again.",
  ],
  too_long_for_model: [413, "That is too much text for this server's model"],
  too_many_model_calls: [
    429,
    'The model is still working on your earlier requests',
  ],
} as const;

export type ModelFailure = keyof typeof FAILURES;

export function modelError(code: ModelFailure): ApiError {
  const [status, message] = FAILURES[code];
  return new ApiError(status, code, message);
}

/** An answer that earns the one retry. The model is told the message. */
export class UnusableAnswer extends Error {}
