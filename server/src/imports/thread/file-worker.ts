import { parentPort } from 'node:worker_threads';
import type { ErrorBody } from '../../../../shared/schemas/common';
import { ApiError } from '../../common/api-error';
import { cannotImport } from '../import-errors';
import { readFile, type Reading } from '../read-file';

/** The first question about a file brings its bytes. Each further one asks for more of it. */
export interface FileQuestion {
  fileId: string;
  bytes?: Uint8Array;
  isGivenUp?: boolean;
}

export interface FileAnswer {
  readings: Reading[];
  hasMore?: boolean;
  refusal?: ErrorBody;
}

/** Short, so that imports take turns, and the main thread has little to copy at once. */
const TURN_MS = 20;

const openFiles = new Map<string, AsyncIterator<Reading, void>>();

async function readOn({
  fileId,
  bytes,
  isGivenUp,
}: FileQuestion): Promise<FileAnswer> {
  const file = bytes
    ? readFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length))
    : openFiles.get(fileId);
  openFiles.delete(fileId);
  if (isGivenUp) return { readings: [] };
  // Another import's file broke the thread that had this one open.
  if (!file)
    throw cannotImport('Reading was interrupted. Import it again for the rest');

  const readings: Reading[] = [];
  const end = performance.now() + TURN_MS;
  while (performance.now() < end) {
    const { done, value } = await file.next();
    if (done) return { readings };
    readings.push(value);
  }
  openFiles.set(fileId, file);
  return { readings, hasMore: true };
}

function asRefusal(error: unknown): FileAnswer {
  if (!(error instanceof ApiError)) throw error;
  return { readings: [], refusal: error.getResponse() as ErrorBody };
}

parentPort?.on('message', (question: FileQuestion) => {
  void readOn(question)
    .catch(asRefusal)
    .then(answer => parentPort?.postMessage(answer));
});
