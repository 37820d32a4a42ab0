import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';

/**
 * A call may still be on its way to the model when its test ends, and would take the next
 * test's script. This gives a function that hangs up on every sign-in so far, now and later.
 */
export function watchAiCalls(server: Server) {
  const open = new Set<ServerResponse>();
  const signIns = new Set<string | undefined>();
  let ended = new Set<string | undefined>();

  server.prependListener('request', ({ url, headers }, response) => {
    signIns.add(headers.authorization);
    if (!url?.startsWith('/ai/')) return;
    open.add(response.once('close', () => open.delete(response)));
    if (ended.has(headers.authorization)) response.destroy();
  });

  return async function hangUp() {
    ended = new Set(signIns);
    await Promise.all([...open].map(call => once(call.destroy(), 'close')));
  };
}
