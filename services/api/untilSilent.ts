import { cancelledError, offlineError } from '../AppError';

const SILENCE_MS = 20_000;

/**
 * Runs an exchange with the server, and gives up once one of `stops` aborts or
 * nothing has moved for 20 s. The exchange calls `heard` whenever bytes move,
 * so a slow reply may take as long as it needs.
 */
export async function untilSilent<Result>(
  stops: (AbortSignal | undefined)[],
  exchange: (signal: AbortSignal, heard: () => void) => Promise<Result>,
): Promise<Result> {
  const stopped = () => stops.some(stop => stop?.aborted);
  if (stopped()) throw cancelledError();

  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer: ReturnType<typeof setTimeout> | null = setTimeout(
    abort,
    SILENCE_MS,
  );
  const heard = () => {
    if (timer === null) return;
    clearTimeout(timer);
    timer = setTimeout(abort, SILENCE_MS);
  };
  stops.forEach(stop => stop?.addEventListener('abort', abort));

  try {
    const result = await exchange(controller.signal, heard);
    // The reply may have been past stopping, and its caller has moved on.
    if (stopped()) throw cancelledError();
    return result;
  } catch (error) {
    if (stopped()) throw cancelledError();
    throw controller.signal.aborted ? offlineError() : error;
  } finally {
    clearTimeout(timer);
    timer = null;
    stops.forEach(stop => stop?.removeEventListener('abort', abort));
  }
}
