import { offlineError } from '../AppError';
import { Sync } from './Sync';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function failingSync() {
  const triedAt: number[] = [];
  const sync = new Sync(async () => {
    triedAt.push(Date.now() / 1000);
    throw offlineError();
  });
  sync.setConnected(true);
  return { sync, triedAt };
}

test('waits twice as long after each failure, up to a minute', async () => {
  const { sync, triedAt } = failingSync();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(triedAt).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  expect(sync.state.get()).toEqual({
    online: false,
    syncing: false,
    problem: null,
  });
});

test('rests with no network, and starts over when there is one', async () => {
  const { sync, triedAt } = failingSync();
  await jest.advanceTimersByTimeAsync(4000);
  sync.setConnected(false);
  await jest.advanceTimersByTimeAsync(96_000);
  sync.setConnected(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(triedAt).toEqual([0, 1, 3, 100, 101]);
});

test('tries no more once stopped', async () => {
  const { sync, triedAt } = failingSync();
  await jest.advanceTimersByTimeAsync(0);
  sync.stop();
  await sync.now();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(triedAt).toEqual([0]);
});

test('calls made during a try share one further try', async () => {
  const exchange = jest.fn(
    () => new Promise<void>(done => setTimeout(done, 100)),
  );
  const sync = new Sync(exchange);
  void sync.now();
  await jest.advanceTimersByTimeAsync(50);
  void [sync.now(), sync.now(), sync.now()];
  await jest.advanceTimersByTimeAsync(1000);
  expect(exchange).toHaveBeenCalledTimes(2);
});

test('a try that ends well after the network has gone leaves the phone offline', async () => {
  // Its last reply has come, so only storing is left, which no abort stops.
  const sync = new Sync(() => new Promise(done => setTimeout(done, 100)));
  sync.setConnected(true);
  await jest.advanceTimersByTimeAsync(50);
  sync.setConnected(false);
  await jest.advanceTimersByTimeAsync(1000);
  expect(sync.state.get()).toMatchObject({ online: false, syncing: false });
});
