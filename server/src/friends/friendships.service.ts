import { Injectable } from '@nestjs/common';
import { Not } from 'typeorm';
import type { Page, PageQuery } from '../../../shared/schemas/common';
import type {
  Friendship,
  FriendshipAnswer,
} from '../../../shared/schemas/friends';
import { ApiError } from '../common/api-error';
import { newestFirst } from '../common/newest-first';
import { Database } from '../database/database';
import { FriendshipEntity } from './entities/friendship.entity';

const WAIT_TO_ASK_AGAIN_MS = 24 * 60 * 60 * 1000;
const FOR_UPDATE = { mode: 'pessimistic_write' } as const;

const eitherWay = (a: string, b: string) => [
  { requesterId: a, addresseeId: b },
  { requesterId: b, addresseeId: a },
];

@Injectable()
export class FriendshipsService {
  constructor(private readonly db: Database) {}

  private get friendships() {
    return this.db.repository(FriendshipEntity);
  }

  /** Friends and open requests. A declined request is on neither party's list. */
  page(userId: string, query: PageQuery): Promise<Page<Friendship>> {
    const listed = this.friendships
      .createQueryBuilder('friendship')
      .where([{ requesterId: userId }, { addresseeId: userId }])
      .andWhere({ status: Not('declined') });
    return newestFirst(listed, query, toFriendship);
  }

  async between(userId: string, cookId: string): Promise<Friendship | null> {
    const row = await this.friendships.findOneBy(eitherWay(userId, cookId));
    return row && row.status !== 'declined' ? toFriendship(row) : null;
  }

  /** Asking someone who has already asked accepts their request. */
  async request(userId: string, cookId: string): Promise<Friendship> {
    if (cookId === userId) {
      throw new ApiError(
        400,
        'own_username',
        "That's your own username",
        'username',
      );
    }
    const asking = { requesterId: userId, addresseeId: cookId };
    // Of two requests that cross, the second waits here on the pair's unique index.
    await this.friendships
      .createQueryBuilder()
      .insert()
      .values({ ...asking })
      .orIgnore()
      .execute();
    const row = await this.friendships.findOne({
      where: eitherWay(userId, cookId),
      lock: FOR_UPDATE,
    });
    // The other party ended it between the two statements.
    if (!row) return this.request(userId, cookId);

    const wasAsked = row.addresseeId === userId;
    if (row.status === 'pending' && wasAsked)
      return this.change(row, { status: 'accepted' });
    if (row.status !== 'declined') return toFriendship(row);

    if (
      !wasAsked &&
      Date.now() < row.requestedAt.getTime() + WAIT_TO_ASK_AGAIN_MS
    ) {
      throw new ApiError(
        429,
        'asked_recently',
        'You can ask the same cook once a day. Try again tomorrow',
      );
    }
    return this.change(row, {
      ...asking,
      status: 'pending',
      requestedAt: new Date(),
    });
  }

  async answer(
    userId: string,
    id: string,
    { status }: FriendshipAnswer,
  ): Promise<Friendship> {
    const row = await this.friendships.findOne({
      where: { id, addresseeId: userId },
      lock: FOR_UPDATE,
    });
    if (row?.status === status) return toFriendship(row);
    if (row?.status !== 'pending') throw ApiError.notFound('Friend request');
    return this.change(row, { status });
  }

  /** Unfriends, or takes a request back. */
  async end(id: string) {
    const { affected } = await this.friendships.delete({ id });
    if (!affected) throw ApiError.notFound('Friendship');
  }

  private async change(
    row: FriendshipEntity,
    changes: Partial<FriendshipEntity>,
  ) {
    await this.friendships.update({ id: row.id }, changes);
    return toFriendship({ ...row, ...changes });
  }
}

const toFriendship = ({
  requestedAt,
  ...row
}: FriendshipEntity): Friendship => ({
  ...row,
  direction: row.cook.id === row.requesterId ? 'incoming' : 'outgoing',
  createdAt: row.createdAt.toISOString(),
});
