import type { ApiClient } from '../api/ApiClient';
import { AppError, hasCode } from '../AppError';
import type { Photos } from '../photos/Photos';
import { requestFor } from '../queue/requestFor';
import type { QueuedWrite, WriteQueue } from '../queue/WriteQueue';
import { isSave, subjectOf, type Write } from '../queue/writes';

/** These say nothing against the write itself. */
const TRY_LATER = [401, 408, 429, 502, 503, 504];
const SERVER_FAULTS_TO_GIVE_UP = 3;
const FAILURES_TO_BE_STUCK = 3;

/** Sends queued writes, and sorts out the server's answers. */
export class Pusher {
  private readonly serverFaults = new WeakMap<QueuedWrite, number>();
  private readonly failures = new WeakMap<QueuedWrite, number>();

  constructor(
    private readonly queue: WriteQueue,
    private readonly api: ApiClient,
    private readonly photos: Photos,
  ) {}

  /** Sends writes in order, and returns those that the server has dealt with. */
  async push(entries: QueuedWrite[], signal: AbortSignal) {
    const dealtWith: QueuedWrite[] = [];
    for (const entry of entries) {
      try {
        await this.send(entry.write, signal);
        dealtWith.push(entry);
        this.failures.delete(entry);
      } catch (error) {
        this.failures.set(entry, (this.failures.get(entry) ?? 0) + 1);
        if (!this.isFinal(error, entry)) throw error;
        if (this.isMoot(error, entry.write)) dealtWith.push(entry);
        else await this.queue.refuse(entry, error.message);
      }
    }
    await this.queue.retry(
      dealtWith.flatMap(({ write }) => this.freedBy(write)),
    );
    return dealtWith;
  }

  /** Whether a write keeps failing without being refused, as when a proxy cuts off its photo. */
  readonly isStuck = (entry: QueuedWrite) =>
    (this.failures.get(entry) ?? 0) >= FAILURES_TO_BE_STUCK;

  private async send(write: Write, signal: AbortSignal) {
    const attempt = async (verify: boolean) => {
      const ready = await withPhotos(write, photo =>
        this.photos.onServer(photo, { verify, signal }),
      );
      await this.api.request({ ...requestFor(ready), signal });
    };
    try {
      await attempt(false);
    } catch (error) {
      if (!hasCode(error, 'media_missing')) throw error;
      await attempt(true);
    }
  }

  /** Whether sending the write again would only get the same answer. */
  private isFinal(error: unknown, entry: QueuedWrite): error is AppError {
    if (!(error instanceof AppError) || error.code === 'offline') return false;
    if (error.status === null || TRY_LATER.includes(error.status)) return false;
    if (error.status < 500) return true;
    const faults = (this.serverFaults.get(entry) ?? 0) + 1;
    this.serverFaults.set(entry, faults);
    return faults >= SERVER_FAULTS_TO_GIVE_UP;
  }

  /** Whether the write is to something that has since been deleted. */
  private isMoot(error: AppError, write: Write) {
    if (error.code.endsWith('_deleted')) return true;
    // Behind a refused save, "not found" only means "not there yet".
    const heldUp = this.refusedOf(write).some(entry => isSave(entry.write));
    return error.status === 404 && !isSave(write) && !heldUp;
  }

  /** The writes that were refused for want of the row that `write` has now saved. */
  private freedBy(write: Write) {
    return isSave(write)
      ? this.refusedOf(write).filter(entry => !isSave(entry.write))
      : [];
  }

  private refusedOf(write: Write) {
    return this.queue
      .refused()
      .filter(entry => subjectOf(entry.write) === subjectOf(write));
  }
}

async function withPhotos(
  write: Write,
  nameOnServer: (photo: string) => Promise<string | null>,
): Promise<Write> {
  if (write.kind === 'saveRecipe') {
    const { photoUrl, sourceImageUrl } = write.save;
    const save = {
      ...write.save,
      photoUrl: photoUrl && (await nameOnServer(photoUrl)),
      sourceImageUrl: sourceImageUrl && (await nameOnServer(sourceImageUrl)),
    };
    return { ...write, save };
  }
  if (write.kind === 'updateProfile' && write.update.avatarUrl) {
    const avatarUrl = await nameOnServer(write.update.avatarUrl);
    return { ...write, update: { ...write.update, avatarUrl } };
  }
  return write;
}
