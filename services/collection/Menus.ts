import { applyMenuWrite, type MenuWrite } from '../../shared/menus/menuWrites';
import type { Menu } from '../../shared/schemas/menu';
import type { WriteQueue } from '../queue/WriteQueue';
import type { Mirror } from '../store/Mirror';

export class Menus {
  constructor(
    private readonly mirror: Mirror,
    private readonly queue: WriteQueue,
  ) {}

  async one(id: string): Promise<Menu | null> {
    return this.queued()
      .filter(write => write.menuId === id)
      .reduce(applyMenuWrite, await this.mirror.menus.one(id));
  }

  /** Newest first. */
  async all(): Promise<Menu[]> {
    const ids = new Set([
      ...this.queued().map(write => write.menuId),
      ...(await this.mirror.menus.all()).map(menu => menu.id),
    ]);
    const menus = await Promise.all([...ids].map(id => this.one(id)));
    return menus
      .filter(menu => menu !== null)
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }

  write(write: MenuWrite) {
    return this.queue.add(write);
  }

  private queued() {
    return this.queue.writes().filter(write => 'menuId' in write);
  }
}
