import type { Request, Response } from 'express';
import type { Params } from 'nestjs-pino';
import { QueryFailedError } from 'typeorm';
import { sqlStateOf, violatedConstraint } from '../database/database-errors';
import type { Settings } from '../settings/settings';

/** Logs name the route's pattern, and never the headers, query, parameters or body. */
export const loggingOptions = (level: Settings['LOG_LEVEL']): Params => ({
  pinoHttp: {
    level,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { req: () => undefined, err: describeForLog },
    customSuccessObject: (request, response, { responseTime }: Timed) =>
      summarize(request as Request, response as Response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }: Timed) =>
      summarize(request as Request, response as Response, responseTime),
  },
});

interface Timed {
  responseTime: number;
}

const summarize = (request: Request, response: Response, ms: number) => ({
  method: request.method,
  route: (request.route as { path: string } | undefined)?.path,
  status: response.statusCode,
  ms,
});

/** Errors carry queries' parameters and requests' headers, so only chosen parts are logged. */
function describeForLog(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const sqlState = sqlStateOf(error);
  return {
    type: error.name,
    // PostgreSQL's messages on bad data (class 22) quote the data.
    message: sqlState?.startsWith('22') ? undefined : error.message,
    sqlState,
    constraint: violatedConstraint(error),
    query: error instanceof QueryFailedError ? error.query : undefined,
    stack: error.stack?.match(/(?<=^ {4}at ).*/gm),
    cause: error.cause ? describeForLog(error.cause) : undefined,
  };
}
