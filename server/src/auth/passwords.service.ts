import { createHmac, randomInt } from 'node:crypto';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { minutes } from '@nestjs/throttler';
import type {
  ChangePassword,
  ResetPassword,
  SignedIn,
} from '../../../shared/schemas/auth';
import { ApiError } from '../common/api-error';
import type { Caller } from '../common/caller.decorator';
import { KnownNetworks } from '../common/rate-limit/known-networks';
import { Database } from '../database/database';
import { Mailer } from '../mail/mailer';
import type { Settings } from '../settings/settings';
import { AccountEntity } from './entities/account.entity';
import { ResetCodeEntity } from './entities/reset-code.entity';
import { hashPassword, passwordMatches } from './password-hash';
import { SessionsService } from './sessions.service';

const CODE_DIGITS = 8;
const CODE_MINUTES = 15;
/** For each network, so that a stranger can't spoil a code. The route's rate limit bounds their sum. */
const CODE_TRIES = 5;

const resetMail = (to: string, code: string) => ({
  to,
  subject: 'Your Ladlebook code',
  text: [
    `Enter this code in Ladlebook to choose a new password:`,
    code,
    `It works once, for ${CODE_MINUTES} minutes.`,
    `If you didn't ask for it, you can ignore this message.`,
  ].join('\n\n'),
});

@Injectable()
export class PasswordsService {
  private readonly logger = new Logger(PasswordsService.name);

  constructor(
    private readonly db: Database,
    private readonly sessions: SessionsService,
    private readonly networks: KnownNetworks,
    private readonly config: ConfigService<Settings, true>,
    @Inject(Mailer) private readonly mailer: Mailer | null,
  ) {}

  private get accounts() {
    return this.db.repository(AccountEntity);
  }

  private get codes() {
    return this.db.repository(ResetCodeEntity);
  }

  async change(
    { userId, sessionId }: Caller,
    { currentPassword, newPassword }: ChangePassword,
  ) {
    const account = await this.db.readAs(userId, () =>
      this.accounts.findOneBy({ id: userId }),
    );
    if (!(await passwordMatches(currentPassword, account?.passwordHash))) {
      // Not a 401, which would make the app refresh its tokens.
      throw new ApiError(
        403,
        'wrong_password',
        "That isn't your current password",
        'currentPassword',
      );
    }
    const passwordHash = await hashPassword(newPassword);
    await this.db.privileged(() =>
      this.replace(userId, passwordHash, sessionId),
    );
  }

  /** Behaves the same for an address without an account. */
  async mailCode(email: string) {
    if (!this.mailer) {
      throw new ApiError(
        503,
        'no_mail',
        "This server isn't set up to send mail. Ask the person who runs it",
      );
    }
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
      CODE_DIGITS,
      '0',
    );
    const isKnown = await this.db.privileged(() => this.storeCode(email, code));
    if (!isKnown) return;
    // Not awaited: the delay, or a failure, would tell that the address has an account.
    this.mailer
      .send(resetMail(email, code))
      .catch((err: unknown) =>
        this.logger.error({ err }, "A reset code couldn't be mailed"),
      );
  }

  async reset(
    { email, code, password }: ResetPassword,
    network: string,
  ): Promise<SignedIn> {
    const passwordHash = await hashPassword(password);
    // A wrong code returns rather than throws, so that its try is committed.
    const signedIn = await this.db.privileged(async () => {
      const account = await this.accounts.findOne({
        where: { email },
        lock: { mode: 'for_no_key_update' },
      });
      if (!account || !(await this.tryCode(account.id, code, network)))
        return null;
      await this.replace(account.id, passwordHash);
      return this.sessions.start(account.id, network);
    });
    if (!signedIn)
      throw new ApiError(
        400,
        'wrong_code',
        'That code is wrong or has expired',
        'code',
      );
    return signedIn;
  }

  private async storeCode(email: string, code: string): Promise<boolean> {
    const account = await this.accounts.findOneBy({ email });
    if (!account) return false;
    await this.codes.upsert(
      {
        userId: account.id,
        hash: this.hashCode(account.id, code),
        triedFrom: [],
        expiresAt: new Date(Date.now() + minutes(CODE_MINUTES)),
      },
      ['userId'],
    );
    return true;
  }

  private async tryCode(userId: string, code: string, network: string) {
    const [live] = await this.db.rows<{ hash: string }>(
      `UPDATE reset_codes SET tried_from = array_append(tried_from, $2)
       WHERE user_id = $1 AND expires_at > now() AND cardinality(array_positions(tried_from, $2)) < $3
       RETURNING hash`,
      [userId, this.networks.hash(userId, network), CODE_TRIES],
    );
    return live?.hash === this.hashCode(userId, code);
  }

  private async replace(
    userId: string,
    passwordHash: string,
    keptSessionId?: string,
  ) {
    await this.accounts.update(userId, { passwordHash });
    await this.codes.delete({ userId });
    await this.sessions.endAll(userId, keptSessionId);
  }

  /** Keyed, because a plain hash of eight digits is undone in seconds. */
  private hashCode(userId: string, code: string) {
    return createHmac('sha256', this.config.get('JWT_SECRET', { infer: true }))
      .update(`reset ${userId} ${code}`)
      .digest('hex');
  }
}
