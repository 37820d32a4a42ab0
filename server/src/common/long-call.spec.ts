import { once } from 'node:events';
import compression from 'compression';
import { Controller, Module, Post, Res } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { ApiError } from './api-error';
import { answerLongCall, LongCall } from './long-call';

let app, url, work;

@Controller()
class SlowController {
  @Post()
  @LongCall()
  call(@Res() response) {
    return answerLongCall(response, work);
  }
}

@Module({ controllers: [SlowController] })
class SlowModule {}

beforeAll(async () => {
  app = await NestFactory.create(SlowModule, {
    logger: false,
    forceCloseConnections: true,
  });
  await app.use(compression({ threshold: 0 })).listen(0, '127.0.0.1');
  url = await app.getUrl();
});
afterAll(() => app.close());

const call = (accept, signal = undefined) =>
  fetch(url, { method: 'POST', headers: { accept }, signal });
const eventsOf = async response =>
  [...(await response.text()).matchAll(/event: (.*)\ndata: (.*)\n\n/g)]
    .map(([, event, data]) => [event, JSON.parse(data)])
    .filter(([event]) => event !== 'heartbeat');

test('one handler answers JSON, or progress and then the result', async () => {
  work = async ({ report }) => {
    report({ done: 1 });
    return { text: 'two\n\nevent: lines' };
  };
  const result = await (await call('*/*')).json();

  expect(result).toEqual({ text: 'two\n\nevent: lines' });
  expect(await eventsOf(await call('text/event-stream'))).toEqual([
    ['progress', { done: 1 }],
    ['result', result],
  ]);
});

test('an error keeps its status in both', async () => {
  work = () => Promise.reject(new ApiError(502, 'bad_answer', 'No good'));

  expect((await call('application/json')).status).toBe(502);
  expect(await eventsOf(await call('text/event-stream'))).toEqual([
    ['error', { statusCode: 502, code: 'bad_answer', message: 'No good' }],
  ]);
});

test('silent work sends heartbeats through compression, and stops when the caller hangs up', async () => {
  let stopped;
  work = ({ signal }) => (stopped = once(signal, 'abort'));
  const response = await call('text/event-stream');

  let received = '';
  for await (const chunk of response.body) {
    received += Buffer.from(chunk);
    if (received.match(/heartbeat/g).length >= 2) break;
  }
  await expect(stopped).resolves.toBeDefined();
});
