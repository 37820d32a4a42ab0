import { applyDecorators, HttpCode } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { OwnTransactions } from '../database/own-transactions.decorator';
import { describeError } from './describe-error';

const EVENT_STREAM = 'text/event-stream';
const HEARTBEAT_MS = 5000;

export interface LongCallContext {
  /** Aborts when the caller hangs up. */
  signal: AbortSignal;
  /** Reaches the caller as a `progress` event, if they asked for a stream. */
  report: (progress: object) => void;
}

/** Marks a route that answers through `answerLongCall`, and so holds no transaction open. */
export const LongCall = () =>
  applyDecorators(
    OwnTransactions(),
    HttpCode(200),
    ApiProduces('application/json', EVENT_STREAM),
  );

/** Answers with the result of slow work: as JSON, or as server-sent events if those are preferred. */
export async function answerLongCall(
  response: Response,
  work: (context: LongCallContext) => Promise<object>,
): Promise<void> {
  if (response.closed) return;
  const hangUp = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) hangUp.abort();
  });
  const wantsStream =
    response.req.accepts('json', EVENT_STREAM) === EVENT_STREAM;
  const stream = wantsStream ? openEventStream(response) : null;

  try {
    const result = await work({
      signal: hangUp.signal,
      report: progress => stream?.send('progress', progress),
    });
    if (stream) stream.send('result', result);
    else response.json(result);
  } catch (error) {
    if (hangUp.signal.aborted) return;
    if (!stream) throw error;
    stream.send('error', describeError(error));
  } finally {
    stream?.end();
  }
}

function openEventStream(response: Response) {
  response.writeHead(200, {
    'Content-Type': `${EVENT_STREAM}; charset=utf-8`,
    // These two keep compression and proxies from holding events back.
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no',
  });
  const send = (event: string, data: object) => {
    if (response.writableEnded) return;
    response.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
  };
  const beat = () => send('heartbeat', {});
  const heartbeat = setInterval(beat, HEARTBEAT_MS);
  beat();
  response.once('close', () => clearInterval(heartbeat));
  return { send, end: () => response.end() };
}
