import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../../common/api-error';
import { Thread } from '../../common/thread';
import { tooSlow } from '../import-errors';
import type { FileAnswer, FileQuestion } from './file-worker';

const TIME_LIMIT_MS = 60_000;

/** Runs `readFile` on a thread, since parsing a large file can take seconds. */
@Injectable()
export class FileThread extends Thread<FileQuestion, FileAnswer> {
  constructor() {
    super({
      script: require.resolve('./file-worker'),
      timeLimitMs: TIME_LIMIT_MS,
      tooSlow,
    });
  }

  /** Takes the bytes over. */
  async *readFile(bytes: Buffer, signal: AbortSignal) {
    const fileId = randomUUID();
    let answer = await this.ask({ fileId, bytes }, signal, [
      bytes.buffer as ArrayBuffer,
    ]);
    try {
      while (answer.hasMore) {
        yield* answer.readings;
        answer = await this.ask({ fileId }, signal);
      }
    } finally {
      if (answer.hasMore) await this.ask({ fileId, isGivenUp: true });
    }
    const { readings, refusal } = answer;
    if (refusal)
      throw new ApiError(refusal.statusCode, refusal.code, refusal.message);
    yield* readings;
  }
}
