import { script, TART } from '../../../test/tart-page';
import '../../../test/typescript-threads';
import { PageThread } from './page-thread';

const page = html => ({
  url: 'https://pies.example/',
  contentType: 'text/html',
  bytes: Buffer.from(html),
});
const titled = name => page(script({ ...TART, name }));

const thread = new PageThread();
afterAll(() => thread.onModuleDestroy());

test('pages sent together each get their own answer', async () => {
  const titles = ['Plum tart', 'Fig tart', 'Leek tart'];
  const outcomes = await Promise.all(
    titles.map(title => thread.read(titled(title))),
  );
  expect(outcomes.map(({ draft }) => draft.title)).toEqual(titles);
});

test('a page that breaks the thread costs the next one nothing', async () => {
  const broken = thread.read({ ...page(''), bytes: undefined });
  const next = thread.read(titled('Fig tart'));
  await expect(broken).rejects.toMatchObject({ code: 'ERR_INVALID_ARG_TYPE' });
  expect((await next).draft.title).toBe('Fig tart');
});

test('a page that outlasts the time limit is refused', async () => {
  await expect(
    new PageThread(1).read(page('<p>1</p>'.repeat(100_000))),
  ).rejects.toThrow('This page takes too long to read');
});
