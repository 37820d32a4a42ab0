import type { SyncPage } from '../../shared/schemas/sync';
import type { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';
import type { WriteQueue } from '../queue/WriteQueue';
import type { Mirror } from '../store/Mirror';
import type { Clock } from './Clock';
import { findLosses } from './findLosses';

const PAGE_SIZE = 200;

type TimedPage = SyncPage & { clockOffsetMs: number };

/** Brings the mirror up to date. */
export class Puller {
  constructor(
    private readonly mirror: Mirror,
    private readonly queue: WriteQueue,
    private readonly api: ApiClient,
    private readonly clock: Clock,
  ) {}

  /** `restored` means that the server went back to a backup, and may have forgotten what it acknowledged. */
  async pull(signal: AbortSignal): Promise<'current' | 'restored'> {
    for (;;) {
      const page = await this.fetch(this.mirror.state.cursor, signal);
      if (page.restarted) {
        await this.recover(page, signal);
        return 'restored';
      }
      await this.store(page);
      if (!page.more) return 'current';
    }
  }

  /** Waiting writes may build on rows that a restored server lacks, so this comes before a push. */
  async recoverIfRestored(signal: AbortSignal) {
    const page = await this.fetch(this.mirror.state.cursor, signal, 1);
    if (page.restarted) await this.recover(page, signal);
  }

  /** Queues what the server has lost before any of it is overwritten. If cut short, it starts over. */
  private async recover(first: TimedPage, signal: AbortSignal) {
    const pages = [first];
    for (let page = first; page.more; pages.push(page)) {
      page = await this.fetch(page.cursor, signal);
    }
    const { rescues, absent } = await findLosses(this.mirror, {
      recipes: pages.flatMap(page => page.recipes),
      categories: pages.flatMap(page => page.categories),
      menus: pages.flatMap(page => page.menus),
      profile: first.profile,
    });
    await this.queue.addInFront(rescues);
    await this.mirror.store({
      recipes: [],
      categories: [],
      menus: [],
      deleted: absent,
    });
    for (const page of pages) await this.store(page);
  }

  /** The cursor moves last, so after a crash the page comes again. */
  private async store(page: TimedPage) {
    const { profile, cursor, clockOffsetMs, more } = page;
    const loaded = this.mirror.state.loaded || !more;
    await this.mirror.store(page);
    await this.mirror.setState({ profile, cursor, clockOffsetMs, loaded });
  }

  private async fetch(
    cursor: string | null,
    signal: AbortSignal,
    limit = PAGE_SIZE,
  ): Promise<TimedPage> {
    const askedAt = this.clock.phoneTime();
    const page = await this.api.get<SyncPage>(paths.sync, {
      params: { cursor, limit },
      signal,
    });
    return {
      ...page,
      clockOffsetMs: this.clock.offsetGiven(page.now, askedAt),
    };
  }
}
