import { gzipSync } from 'node:zlib';
import { LoopbackFetcher } from '../../test/loopback-fetcher';
import { startSite } from '../../test/loopback-site';
import { GuardedFetcher, MAX_FETCH_BYTES } from './guarded-fetcher';

const PAGE = { kind: 'page' } as const;

const sites = [];
async function site(answer, host?) {
  const started = await startSite(answer, host);
  sites.push(started);
  return started;
}
afterEach(() => Promise.all(sites.splice(0).map(each => each.close())));

const redirectTo = location => (_request, response) =>
  response.writeHead(302, { location }).end();

const codeOf = attempt =>
  attempt.then(
    () => 'fetched',
    error => error.getResponse().code,
  );

describe('the address guard', () => {
  test.each([
    '127.0.0.1',
    'localhost',
    '2130706433',
    '0x7f.1',
    '[::ffff:127.0.0.1]',
  ])('never connects to %s', async host => {
    const inside = await site((_request, response) => response.end('secret'));
    const attempt = new GuardedFetcher().fetch(
      `http://${host}:${inside.port}`,
      PAGE,
    );
    expect(await codeOf(attempt)).toBe('address_not_public');
    expect(inside.visits).toEqual([]);
  });

  test('checks again after a redirect', async () => {
    const inside = await site((_request, response) => response.end('secret'));
    // The allow list goes by spelling, so this other spelling of loopback is not on it.
    const allowed = await site(
      redirectTo(`http://[::ffff:127.0.0.1]:${inside.port}`),
    );
    const fetcher = new GuardedFetcher({ allowIPAddressList: ['127.0.0.1'] });

    expect(await codeOf(fetcher.fetch(allowed.url, PAGE))).toBe(
      'address_not_public',
    );
    expect(allowed.visits).toEqual(['/']);
    expect(inside.visits).toEqual([]);
  });

  test.each(['data:text/html,soup', 'soup'])(
    'refuses the link %s',
    async url => {
      expect(await codeOf(new LoopbackFetcher().fetch(url, PAGE))).toBe(
        'invalid_link',
      );
    },
  );
});

describe('fetching', () => {
  const fetcher = new LoopbackFetcher();

  test('follows a redirect and says where it ended', async () => {
    const target = await site((_request, response) =>
      response.setHeader('content-type', 'text/html').end('soup'),
    );
    const short = await site(redirectTo(`${target.url}/soup`));
    expect(await fetcher.fetch(short.url, PAGE)).toEqual({
      url: `${target.url}/soup`,
      contentType: 'text/html',
      bytes: Buffer.from('soup'),
    });
  });

  test('gives up on a redirect loop', async () => {
    const loop = await site(redirectTo('/'));
    expect(await codeOf(fetcher.fetch(loop.url, PAGE))).toBe(
      'site_unreachable',
    );
    expect(loop.visits.length).toBeLessThan(12);
  });

  test.each([
    [202, 'site_refused'],
    [401, 'site_refused'],
    [403, 'site_refused'],
    [429, 'site_refused'],
    [404, 'page_not_found'],
    [500, 'site_unreachable'],
  ])('reports status %d as %s', async (status, code) => {
    const { url } = await site((_request, response) =>
      response.writeHead(status).end('no'),
    );
    expect(await codeOf(fetcher.fetch(url, PAGE))).toBe(code);
  });

  test('cuts a page, and refuses a picture, that unpacks past the limit', async () => {
    const packed = gzipSync(Buffer.alloc(3 * MAX_FETCH_BYTES));
    const { url } = await site((_request, response) =>
      response.setHeader('content-encoding', 'gzip').end(packed),
    );
    expect((await fetcher.fetch(url, PAGE)).bytes.length).toBe(MAX_FETCH_BYTES);
    expect(await codeOf(fetcher.fetch(url, { kind: 'image' }))).toBe(
      'photo_too_large',
    );
  });

  test.each([
    ['never answers', () => {}],
    ['never finishes', (_request, response) => response.write('<html>')],
  ])('gives up on a site that %s', async (_name, answer) => {
    const { url } = await site(answer);
    expect(await codeOf(new LoopbackFetcher(300).fetch(url, PAGE))).toBe(
      'site_unreachable',
    );
  });

  test('stops when the caller cancels', async () => {
    const caller = new AbortController();
    const { url } = await site(() => caller.abort(new Error('cancelled')));
    await expect(
      fetcher.fetch(url, { ...PAGE, signal: caller.signal }),
    ).rejects.toThrow('cancelled');
  });
});
