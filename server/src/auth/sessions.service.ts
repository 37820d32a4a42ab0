import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { days } from '@nestjs/throttler';
import { LessThanOrEqual, MoreThan, Not } from 'typeorm';
import type { SignedIn } from '../../../shared/schemas/auth';
import { ApiError } from '../common/api-error';
import { KnownNetworks } from '../common/rate-limit/known-networks';
import { Database } from '../database/database';
import type { AccessClaims } from './access-token.strategy';
import { RefreshTokenEntity } from './entities/refresh-token.entity';
import { SessionEntity } from './entities/session.entity';
import { ownProfileJson } from './own-profile.sql';

const IDLE_LIFETIME_MS = days(365);

const hashToken = (token: string) =>
  createHash('sha256').update(token).digest('hex');
const nextExpiry = () => new Date(Date.now() + IDLE_LIFETIME_MS);

@Injectable()
export class SessionsService {
  constructor(
    private readonly db: Database,
    private readonly jwt: JwtService,
    private readonly networks: KnownNetworks,
  ) {}

  private get sessions() {
    return this.db.repository(SessionEntity);
  }

  private get refreshTokens() {
    return this.db.repository(RefreshTokenEntity);
  }

  /** Joins the caller's privileged transaction. */
  async start(userId: string, network: string): Promise<SignedIn> {
    const session = { id: randomUUID(), userId, expiresAt: nextExpiry() };
    await this.sessions.insert(session);
    await this.networks.remember(userId, network);
    return this.issueTokens(session, 0);
  }

  /** Joins the caller's privileged transaction. */
  async endAll(userId: string, exceptId?: string) {
    await this.sessions.delete({
      userId,
      ...(exceptId && { id: Not(exceptId) }),
    });
  }

  /**
   * Trades a refresh token for a new one. The old one works until a newer one is used,
   * because only that proves that the reply reached the phone.
   */
  refresh(refreshToken: string, network: string): Promise<SignedIn> {
    return this.db.privileged(async () => {
      const hash = hashToken(refreshToken);
      const token = await this.refreshTokens.findOneBy({ hash });
      const session =
        token &&
        (await this.sessions.findOne({
          where: { id: token.sessionId, expiresAt: MoreThan(new Date()) },
          lock: { mode: 'pessimistic_write' },
        }));
      if (!session) throw ApiError.sessionEnded();

      await this.sessions.update(session.id, { expiresAt: nextExpiry() });
      await this.refreshTokens.delete({
        sessionId: session.id,
        generation: LessThanOrEqual(token.generation),
        hash: Not(hash),
      });
      await this.networks.remember(session.userId, network);
      return this.issueTokens(session, token.generation + 1);
    });
  }

  /** Either token will do, and an access token may have expired. */
  async end(tokens: { accessToken: string | null; refreshToken?: string }) {
    const claims = await this.jwt
      .verifyAsync<AccessClaims>(tokens.accessToken ?? '', {
        ignoreExpiration: true,
      })
      .catch(() => null);
    await this.db.privileged(async () => {
      const token = await this.refreshTokens.findOneBy({
        hash: hashToken(tokens.refreshToken ?? ''),
      });
      const ids = [claims?.sid, token?.sessionId].filter(
        id => id !== undefined,
      );
      if (ids.length > 0) await this.sessions.delete(ids);
    });
  }

  private async issueTokens(
    { id, userId }: SessionEntity,
    generation: number,
  ): Promise<SignedIn> {
    const refreshToken = randomBytes(32).toString('base64url');
    await this.refreshTokens.insert({
      hash: hashToken(refreshToken),
      sessionId: id,
      generation,
    });
    const account = await this.db.one<
      Pick<SignedIn, 'deletionMark' | 'profile'>
    >(
      `SELECT deletion_mark AS "deletionMark", ${ownProfileJson('$1')} AS profile
       FROM accounts WHERE id = $1`,
      [userId],
    );
    const accessToken = this.jwt.sign({
      sub: userId,
      sid: id,
    } satisfies AccessClaims);
    return { accessToken, refreshToken, ...account };
  }
}
