import { cancelledError } from '../AppError';
import type { Files } from '../device/Device';

/** The phone's files for one sign-in. One that lands after it has ended is removed, as the wipe may be over by then. */
export function filesUntil(ended: AbortSignal, files: Files): Files {
  async function landing<Result>(path: string, writing: Promise<Result>) {
    const result = await writing;
    if (!ended.aborted) return result;
    await files.remove(path);
    throw cancelledError();
  }
  return {
    ...files,
    keep: (uri, path) => landing(path, files.keep(uri, path)),
    download: (url, path, options) =>
      landing(path, files.download(url, path, options)),
  };
}
