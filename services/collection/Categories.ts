import {
  categoryWriteSchema,
  type Category,
} from '../../shared/schemas/category';
import { AppError } from '../AppError';
import { newId } from '../newId';
import type { WriteQueue } from '../queue/WriteQueue';
import type { Mirror } from '../store/Mirror';
import { validated } from '../validated';

export class Categories {
  constructor(
    private readonly mirror: Mirror,
    private readonly queue: WriteQueue,
  ) {}

  /** In the order of their names. */
  async all(): Promise<Category[]> {
    const writes = this.queue.writes();
    const mirrored = await this.mirror.categories.all();
    const names = new Map(mirrored.map(({ id, name }) => [id, name]));
    for (const write of writes) {
      if (write.kind === 'saveCategory')
        names.set(write.categoryId, write.name);
      if (write.kind === 'deleteCategory') names.delete(write.categoryId);
    }
    return [...names]
      .map(([id, name]) => ({ id, name }))
      .sort((a, b) => a.name.localeCompare(b.name));
  }

  /** Renames the category with that id, or makes a new one. */
  async save(input: { id?: string; name: string }): Promise<Category> {
    const id = input.id ?? newId();
    const { name } = validated(categoryWriteSchema, input);
    const namesake = (await this.all()).find(
      other =>
        other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
    );
    if (namesake) {
      throw new AppError(
        'name_taken',
        `You already have a category called “${namesake.name}”`,
      );
    }
    await this.queue.add({ kind: 'saveCategory', categoryId: id, name });
    return { id, name };
  }

  remove(categoryId: string) {
    return this.queue.add({ kind: 'deleteCategory', categoryId });
  }
}
