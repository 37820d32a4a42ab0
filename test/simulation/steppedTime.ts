/**
 * Stops this process's clock, the server's included, except when `work` moves
 * it. Steps then have an exact order in time, and access tokens expire.
 */
export async function withSteppedTime<Result>(
  work: (advance: (ms: number) => void) => Promise<Result>,
) {
  const RealDate = Date;
  let now = RealDate.now();
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, given) =>
      Reflect.construct(target, given.length > 0 ? given : [now]),
    get: (target, name) =>
      name === 'now' ? () => now : Reflect.get(target, name),
  });
  try {
    return await work(ms => void (now += ms));
  } finally {
    globalThis.Date = RealDate;
  }
}
