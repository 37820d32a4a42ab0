import { once } from 'node:events';
import {
  createServer,
  request as forwardTo,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type Fate =
  | 'deliver'
  | 'dropRequest'
  | 'dropReply'
  | 'deliverTwice'
  | 'hang'
  | { status: number; body: object | string };

/** A loopback proxy between one phone and the test server, which mistreats requests on demand. */
export class FaultyNetwork {
  /** Each request so far, such as `PUT /recipes/…`. */
  readonly requests: string[] = [];
  fateOf: (request: string) => Fate | Promise<Fate> = () => 'deliver';

  private readonly proxy = createServer((request, response) => {
    this.carry(request, response).catch(() => response.destroy());
  });

  constructor(private readonly server: { url: string }) {}

  async start() {
    // Otherwise it may close an idle connection just as the phone reuses it.
    this.proxy.keepAliveTimeout = 0;
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
  }

  /** Until the next call, requests that begin so meet this fate, and others get through. */
  treat(beginning: string, fate: Fate, times = Infinity) {
    this.fateOf = request =>
      request.startsWith(beginning) && times-- > 0 ? fate : 'deliver';
  }

  heal() {
    this.fateOf = () => 'deliver';
  }

  count(beginning: string) {
    return this.requests.filter(each => each.startsWith(beginning)).length;
  }

  close() {
    this.proxy.close();
    this.proxy.closeAllConnections();
  }

  private async carry(request: IncomingMessage, response: ServerResponse) {
    const line = `${request.method} ${request.url}`;
    const body = await buffer(request);
    this.requests.push(line);
    const fate = await this.fateOf(line);

    if (fate === 'hang') return;
    if (fate === 'dropRequest') return response.destroy();
    if (typeof fate === 'object') {
      const [type, text] =
        typeof fate.body === 'string'
          ? ['text/html', fate.body]
          : ['application/json', JSON.stringify(fate.body)];
      return response
        .writeHead(fate.status, { 'content-type': type })
        .end(text);
    }
    if (fate === 'deliverTwice')
      await buffer(await this.deliver(request, body));
    const reply = await this.deliver(request, body);
    const content = await buffer(reply);
    if (fate === 'dropReply') return response.destroy();
    return response.writeHead(reply.statusCode!, reply.headers).end(content);
  }

  private async deliver(
    { method, url, headers }: IncomingMessage,
    body: Buffer,
  ) {
    const onward = forwardTo(this.server.url + url, { method, headers });
    const [reply] = await once(onward.end(body), 'response');
    return reply as IncomingMessage;
  }
}

/** An error in the server's own shape. */
export const serverSays = (status: number, code: string, message = code) => ({
  status,
  body: { statusCode: status, code, message },
});
