import { createParser } from 'eventsource-parser';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { UnusableAnswer } from '../model/model-error';
import { Refusal } from './refusal';

interface Completion {
  choices?: {
    delta?: { content?: string | null };
    message?: { content?: string | null };
    finish_reason?: string | null;
  }[];
  error?: unknown;
}

/** The answer's text, from an event stream or from one whole completion. */
export async function* readChatReply(body: Readable, contentType: string) {
  const parts = contentType.startsWith('application/json')
    ? [await text(body)]
    : readEvents(body);

  for await (const part of parts) {
    if (part === '[DONE]') return;
    const { choices, error } = JSON.parse(part) as Completion;
    if (error) throw new Refusal(500, part);

    const choice = choices?.[0];
    // A model that is thinking yields empty text, which shows that it is alive.
    yield (choice?.delta ?? choice?.message)?.content ?? '';
    if (choice?.finish_reason === 'length') {
      // Told that it was too long, a model would shorten the recipe that it copies.
      throw new UnusableAnswer('It never ended. Give everything exactly once.');
    }
  }
}

async function* readEvents(body: Readable) {
  const events: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => events.push(data) });
  for await (const packet of body.setEncoding('utf8')) {
    parser.feed(packet as string);
    yield* events.splice(0);
  }
}
