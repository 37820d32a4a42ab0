import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { startSite } from './loopback-site';

export const MOCK_NAME = 'cook:4b';
export const MOCK_KEY = 'the key';

/** How a mock is set up, and what its model does once it accepts a request. */
export interface Setup {
  vision?: boolean;
  /** How many requests arrive while the model loads. */
  loadingFor?: number;
  queueFull?: boolean;
  contextCharacters?: number;
  generate?: (response: ServerResponse) => unknown;
}

interface Asked {
  path: string;
  headers: IncomingMessage['headers'];
  body: { model?: string; messages?: unknown[] };
}

type Reply = [status: number, body: unknown] | 'generate';

export const event = (data: unknown) => `data: ${JSON.stringify(data)}\n\n`;
export const piece = (content: string) =>
  event({ choices: [{ delta: { content }, finish_reason: null }] });
export const finish = (reason = 'stop') =>
  `${event({ choices: [{ delta: {}, finish_reason: reason }] })}data: [DONE]\n\n`;

function llamaServer({ path, headers, body }: Asked, setup: Setup): Reply {
  const error = (code: number, type: string, message: string): Reply => [
    code,
    { error: { code, message, type } },
  ];
  if (setup.loadingFor) {
    setup.loadingFor -= 1;
    return error(503, 'unavailable_error', 'Loading model');
  }
  if (headers.authorization !== `Bearer ${MOCK_KEY}`) {
    return error(401, 'authentication_error', 'Invalid API Key');
  }
  if (path === '/props')
    return [200, { modalities: { vision: !!setup.vision } }];
  if (path !== '/v1/chat/completions') {
    return error(404, 'not_found_error', 'File Not Found');
  }

  const prompt = JSON.stringify(body.messages);
  if (prompt.includes('image_url') && !setup.vision) {
    return error(500, 'server_error', 'image input is not supported');
  }
  if (prompt.length > (setup.contextCharacters ?? Infinity)) {
    const message = 'request exceeds the available context size';
    return error(400, 'exceed_context_size_error', message);
  }
  return 'generate';
}

/** It takes any key, any length of prompt and any picture without a word. */
function ollama({ path, body }: Asked, setup: Setup): Reply {
  if (path !== '/api/show' && path !== '/v1/chat/completions') {
    return [404, '404 page not found'];
  }
  if (!body.model) return [400, { error: { message: 'model is required' } }];
  if (body.model !== MOCK_NAME) {
    return [404, { error: { message: `model '${body.model}' not found` } }];
  }
  if (path === '/api/show') {
    const vision = setup.vision ? ['vision'] : [];
    return [200, { capabilities: ['completion', ...vision] }];
  }
  const message = 'server busy, maximum pending requests exceeded';
  return setup.queueFull ? [503, { error: { message } }] : 'generate';
}

const KINDS = {
  'llama-server': llamaServer,
  Ollama: ollama,
  'llama-server with only /v1': (asked: Asked, setup: Setup): Reply =>
    asked.path.startsWith('/v1/') ? llamaServer(asked, setup) : [404, ''],
};

/** Behaves on loopback as the named model server was seen to. */
export async function startMockModelServer(
  kind: keyof typeof KINDS,
  setup: Setup,
) {
  const chats: Asked[] = [];
  const site = await startSite(async (request, response) => {
    const asked = {
      path: request.url!.split('?')[0]!,
      headers: request.headers,
      body: request.method === 'POST' ? await json(request) : {},
    } as Asked;
    const reply = KINDS[kind](asked, setup);
    if (reply === 'generate') {
      chats.push(asked);
      response.setHeader('Content-Type', 'text/event-stream');
      await setup.generate?.(response);
    } else {
      response.writeHead(reply[0], { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(reply[1]));
    }
  });
  return { ...site, chats };
}
