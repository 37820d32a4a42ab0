import BlobUtil from 'react-native-blob-util';

const LOOK_EVERY_MS = 1000;

interface Request {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onGrowth: () => unknown;
  /** Given, this file is posted as the request's body. */
  body?: { path: string; onSent: (bytes: number) => void };
}

/** The library reports no progress for a reply of unknown length, such as an export. */
function watchGrowth(path: string, onGrowth: () => unknown) {
  let lastSize = 0;
  async function look() {
    const { size } = await BlobUtil.fs.stat(path);
    if (size <= lastSize) return;
    lastSize = size;
    await onGrowth();
  }
  // There is no file before the reply begins, or once it has been used.
  const looking = setInterval(() => void look().catch(() => {}), LOOK_EVERY_MS);
  return () => clearInterval(looking);
}

/** Writes the reply to `path`, even an error's or half of one, and resolves to its status. */
export async function fetchToFile(
  path: string,
  { url, headers, signal, onGrowth, body }: Request,
) {
  const client = BlobUtil.config({ path });
  // iOS reads a body into memory unless it is chunked.
  const chunked = { ...headers, 'Transfer-Encoding': 'chunked' };
  const request = body
    ? client
        .fetch('POST', url, chunked, BlobUtil.wrap(body.path))
        .uploadProgress(body.onSent)
    : client.fetch('GET', url, headers);

  const cancel = () => void request.cancel();
  const stopWatching = watchGrowth(path, onGrowth);
  signal.addEventListener('abort', cancel);
  if (signal.aborted) cancel();

  try {
    return (await request).info().status;
  } finally {
    stopWatching();
    signal.removeEventListener('abort', cancel);
  }
}
