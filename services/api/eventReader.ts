import type { AxiosProgressEvent } from 'axios';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { offlineError } from '../AppError';
import { errorOfReply } from './send';

/** Reads the events of a long call from a reply that is still growing. */
export function eventReader<Result, Progress>(
  onProgress?: (progress: Progress) => void,
) {
  let request: XMLHttpRequest | undefined;
  let lengthRead = 0;
  let outcome: EventSourceMessage | undefined;

  const parser = createParser({
    onEvent(message) {
      if (message.event === 'progress') {
        onProgress?.(JSON.parse(message.data) as Progress);
      } else if (message.event === 'result' || message.event === 'error') {
        outcome = message;
      }
    },
  });

  function readTo(textSoFar: string) {
    parser.feed(textSoFar.slice(lengthRead));
    lengthRead = textSoFar.length;
  }

  return {
    readTo,

    onDownloadProgress: ({ event }: AxiosProgressEvent) => {
      // axios delays all events but the first, and by then they may have lost their target.
      request ??= (event as { target?: XMLHttpRequest }).target;
      if (request) readTo(request.responseText);
    },

    finish: (wholeText: string): Result => {
      readTo(wholeText);
      if (!outcome) throw offlineError();
      const body: unknown = JSON.parse(outcome.data);
      if (outcome.event === 'error') throw errorOfReply(500, body);
      return body as Result;
    },
  };
}
