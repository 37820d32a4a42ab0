import { HttpException, Logger } from '@nestjs/common';
import { z } from 'zod';
import {
  type ErrorBody,
  errorBodySchema,
} from '../../../shared/schemas/common';
import {
  isDatabaseAway,
  SqlState,
  sqlStateOf,
} from '../database/database-errors';

type Wording = Pick<ErrorBody, 'code' | 'message'>;

const BAD_REQUEST: Wording = {
  code: 'bad_request',
  message: "The request couldn't be read",
};

/** The libraries' own messages can quote the request, so they aren't passed on. */
const WORDING_BY_STATUS: Record<number, Wording> = {
  401: { code: 'unauthorized', message: 'Please sign in' },
  404: { code: 'not_found', message: 'Not found' },
  409: { code: 'conflict', message: 'That exists already' },
  413: { code: 'too_large', message: 'That is too large to send' },
  500: { code: 'server_error', message: 'Something went wrong on the server' },
  503: {
    code: 'unavailable',
    message: 'The server is unavailable. Try again in a moment',
  },
};

/** Where the database has the last word, as when a row goes while it is being referred to. */
const STATUS_BY_SQL_STATE: Record<string, number> = {
  [SqlState.refusedByPolicy]: 404,
  [SqlState.missingReference]: 404,
  [SqlState.duplicate]: 409,
};

const wordedSchema = errorBodySchema.omit({ statusCode: true });

/** What Express and its body parser throw. */
const middlewareRefusalSchema = z.object({
  statusCode: z.int().min(400).max(499),
});

const logger = new Logger('Errors');

/** The answer to anything thrown. What nobody expected is logged. */
export function describeError(error: unknown): ErrorBody {
  if (error instanceof HttpException) {
    const { data: wording } = wordedSchema.safeParse(error.getResponse());
    if (wording) return { statusCode: error.getStatus(), ...wording };
  }
  const statusCode = statusOf(error);
  if (statusCode >= 500) logger.error({ err: error }, 'Request failed');
  return { statusCode, ...(WORDING_BY_STATUS[statusCode] ?? BAD_REQUEST) };
}

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  if (isDatabaseAway(error)) return 503;
  return (
    STATUS_BY_SQL_STATE[sqlStateOf(error) ?? ''] ??
    middlewareRefusalSchema.safeParse(error).data?.statusCode ??
    500
  );
}
