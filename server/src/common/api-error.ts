import { HttpException } from '@nestjs/common';
import type { ErrorBody } from '../../../shared/schemas/common';

/** A refusal whose `code` is for programs and whose `message` is fit to show to a cook. */
export class ApiError extends HttpException {
  constructor(
    statusCode: number,
    code: string,
    message: string,
    field?: string,
  ) {
    super({ statusCode, code, message, field } satisfies ErrorBody, statusCode);
  }

  /** Also for what exists but may not be read, so that the two can't be told apart. */
  static notFound(what: string) {
    return new ApiError(404, 'not_found', `${what} not found`);
  }

  static invalid(field: string, problem: string) {
    return new ApiError(400, 'invalid_input', `${problem} (${field})`, field);
  }

  static sessionEnded() {
    return new ApiError(401, 'session_ended', 'Please sign in again');
  }
}
