import { eventReader } from './eventReader';

const event = (name: string, data: unknown) =>
  `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

const OPENING =
  event('progress', 1) + event('heartbeat', {}) + event('progress', 2);

test('reports each progress once, wherever the reply is cut into pieces', () => {
  const text = OPENING + event('result', { title: 'Soup' });
  for (let cut = 0; cut <= text.length; cut++) {
    const seen = [];
    const reader = eventReader(progress => seen.push(progress));
    reader.onDownloadProgress({
      event: { target: { responseText: text.slice(0, cut) } },
    });
    if (cut >= OPENING.length) expect(seen).toEqual([1, 2]);
    expect(reader.finish(text)).toEqual({ title: 'Soup' });
    expect(seen).toEqual([1, 2]);
  }
});

test('an error event fails the call in the server’s words', () => {
  const body = {
    statusCode: 504,
    code: 'site_unreachable',
    message: 'Site unreachable',
  };
  expect(() => eventReader().finish(OPENING + event('error', body))).toThrow(
    'Site unreachable',
  );
});

test('a stream that ends early counts as a lost connection', () => {
  expect(() =>
    eventReader().finish(`${OPENING}event: result\ndata: {"ti`),
  ).toThrow('offline');
});
