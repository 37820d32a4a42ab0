/** Works through a long list a slice at a time, letting the screen draw in between. */
export async function inSlices<Item>(
  items: Item[],
  size: number,
  work: (slice: Item[]) => Promise<void>,
) {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await new Promise<void>(resume => setTimeout(resume, 0));
    await work(items.slice(start, start + size));
  }
}

/** Runs `task` one at a time. All calls made during a run share one further run. */
export function coalesced(task: () => Promise<void>) {
  let running: Promise<void> | null = null;
  let wanted = false;

  async function runWhileWanted() {
    try {
      while (wanted) {
        wanted = false;
        await task();
      }
    } finally {
      running = null;
    }
  }

  return () => {
    wanted = true;
    return (running ??= Promise.resolve().then(runWhileWanted));
  };
}

/** Runs `task` when first asked, and again only if it failed. */
export function once<Result>(task: () => Promise<Result>) {
  let result: Promise<Result> | null = null;
  return () =>
    (result ??= task().catch((error: unknown) => {
      result = null;
      throw error;
    }));
}

/** Gives a function that runs its tasks one at a time, in the order of the calls. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
