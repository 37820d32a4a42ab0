import { createParser } from 'eventsource-parser';
import { UnusableAnswer } from '../model/model-error';
import { Refusal } from './refusal';

interface ChatChunk {
  choices?: {
    delta?: { content?: string | null };
    finish_reason?: string | null;
  }[];
  error?: unknown;
}

/** The answer's text from the event stream of a chat completion. */
export async function* readChatStream(body: AsyncIterable<string>) {
  for await (const event of readEvents(body)) {
    if (event === '[DONE]') return;
    const chunk = JSON.parse(event) as ChatChunk;
    if (chunk.error) throw new Refusal(500, event);

    const choice = chunk.choices?.[0];
    // A model that is thinking yields empty text, which shows that it is alive.
    yield choice?.delta?.content ?? '';
    if (choice?.finish_reason === 'length') {
      throw new UnusableAnswer('It was too long. Repeat nothing.');
    }
  }
}

async function* readEvents(body: AsyncIterable<string>) {
  const events: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => events.push(data) });
  for await (const text of body) {
    parser.feed(text);
    yield* events.splice(0);
  }
}
