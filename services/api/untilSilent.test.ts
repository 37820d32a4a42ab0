import { untilSilent } from './untilSilent';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A reply that takes 75 s, with a sign of life every so often. */
const slowReply = (heartbeatMs: number) => (signal, heard) =>
  new Promise((resolve, reject) => {
    setInterval(heard, heartbeatMs);
    setTimeout(resolve, 75_000, 'answered');
    signal.addEventListener('abort', () => reject(new Error('aborted')));
  });

test.each([
  [19_000, 'answered'],
  [21_000, 'offline'],
])(
  'a slow reply with %i ms of silence at a time: %s',
  async (silence, expected) => {
    const outcome = untilSilent([], slowReply(silence)).catch(
      error => error.code,
    );
    await jest.advanceTimersByTimeAsync(75_000);
    expect(await outcome).toBe(expected);
  },
);

test('cancelling is told apart from silence', async () => {
  const controller = new AbortController();
  const outcome = untilSilent([controller.signal], slowReply(1000));
  controller.abort();
  await expect(outcome).rejects.toMatchObject({ code: 'cancelled' });
});
