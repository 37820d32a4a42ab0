import type { ThrottlerStorage } from '@nestjs/throttler';
import type { Database } from '../../database/database';

/** Counts calls in PostgreSQL, so that every instance sees the same count. */
export class RateLimitStorage implements ThrottlerStorage {
  constructor(private readonly db: Database) {}

  async increment(key: string, ttl: number, limit: number) {
    const { hits, seconds } = await this.db.privileged(() =>
      this.db.one<{ hits: number; seconds: number }>(
        `INSERT INTO rate_limits AS seen (key, hits, expires_at)
         VALUES ($1, 1, now() + $2 * interval '1 millisecond')
         ON CONFLICT (key) DO UPDATE SET
           hits = CASE WHEN seen.expires_at > now() THEN seen.hits + 1 ELSE 1 END,
           expires_at = CASE WHEN seen.expires_at > now()
             THEN seen.expires_at ELSE excluded.expires_at END
         RETURNING hits, ceil(extract(epoch FROM expires_at - now()))::int AS seconds`,
        [key, ttl],
      ),
    );
    return {
      totalHits: hits,
      isBlocked: hits > limit,
      timeToExpire: seconds,
      timeToBlockExpire: seconds,
    };
  }
}
