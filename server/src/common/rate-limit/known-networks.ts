import { createHmac } from 'node:crypto';
import { createParamDecorator, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { normalizeIp } from '@nestjs/throttler';
import { Database } from '../../database/database';
import type { Settings } from '../../settings/settings';

/** The caller's address, or for IPv6 its subnet. */
export const networkOf = ({ ip = '' }: { ip?: string }) => normalizeIp(ip);

export const CurrentNetwork = createParamDecorator((_, context) =>
  networkOf(context.switchToHttp().getRequest()),
);

/** Where each cook has lately been signed in. Tries from elsewhere can't use up the tries from there. */
@Injectable()
export class KnownNetworks {
  constructor(
    private readonly db: Database,
    private readonly config: ConfigService<Settings, true>,
  ) {}

  /** Joins the caller's privileged transaction. */
  async remember(userId: string, network: string) {
    // An account that is being deleted is skipped: its deletion waits for the caller's sign-in.
    await this.db.rows(
      `INSERT INTO known_networks (user_id, hash)
       SELECT id, $2 FROM accounts WHERE id = $1 FOR KEY SHARE SKIP LOCKED
       ON CONFLICT (user_id, hash) DO UPDATE SET expires_at = DEFAULT`,
      [userId, this.hash(userId, network)],
    );
  }

  isKnownTo(email: string, network: string) {
    return this.db.privileged(async () => {
      const [account] = await this.db.rows<{ id: string }>(
        'SELECT id FROM accounts WHERE email = $1',
        [email],
      );
      if (!account) return false;
      const found = await this.db.rows(
        'SELECT FROM known_networks WHERE user_id = $1 AND hash = $2 AND expires_at > now()',
        [account.id, this.hash(account.id, network)],
      );
      return found.length > 0;
    });
  }

  /** Keyed, and apart for each cook, so that the database tells neither where they were nor with whom. */
  hash(userId: string, network: string) {
    return createHmac('sha256', this.config.get('JWT_SECRET', { infer: true }))
      .update(`network ${userId} ${network}`)
      .digest('hex');
  }
}
