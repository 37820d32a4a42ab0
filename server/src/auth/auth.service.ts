import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  DeletionAnswer,
  SignedIn,
  SignIn,
  SignUp,
} from '../../../shared/schemas/auth';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { violatedConstraint } from '../database/database-errors';
import { AccountEntity } from './entities/account.entity';
import { hashPassword, passwordMatches } from './password-hash';
import { SessionsService } from './sessions.service';
import { usernamesFor } from './usernames';

const DEFAULT_CURRENCY = 'EUR';

const wrongCredentials = () =>
  new ApiError(401, 'wrong_credentials', 'Wrong e-mail address or password');

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly sessions: SessionsService,
  ) {}

  private get accounts() {
    return this.db.repository(AccountEntity);
  }

  async signUp(
    { email, password, displayName, currency }: SignUp,
    network: string,
  ): Promise<SignedIn> {
    const account = {
      id: randomUUID(),
      email,
      passwordHash: await hashPassword(password),
    };
    return this.db.privileged(async () => {
      await this.accounts.insert(account).catch((error: unknown) => {
        if (violatedConstraint(error) !== 'accounts_email_key') throw error;
        throw new ApiError(
          409,
          'email_taken',
          'That e-mail address is already in use',
          'email',
        );
      });
      await this.createProfile(account.id, displayName, currency);
      return this.sessions.start(account.id, network);
    });
  }

  async signIn(
    { email, password }: SignIn,
    network: string,
  ): Promise<SignedIn> {
    const account = await this.db.privileged(() =>
      this.accounts.findOneBy({ email }),
    );
    const matches = await passwordMatches(password, account?.passwordHash);
    if (!account || !matches) throw wrongCredentials();

    return this.db.privileged(async () => {
      // A password changed during the slow comparison must not leave this sign-in alive.
      const unchanged = await this.accounts.findOne({
        where: { id: account.id, passwordHash: account.passwordHash },
        lock: { mode: 'pessimistic_read' },
      });
      if (!unchanged) throw wrongCredentials();
      return this.sessions.start(account.id, network);
    });
  }

  wasDeleted(deletionMark: string) {
    return this.db.privileged(() =>
      this.db.one<DeletionAnswer>(
        'SELECT EXISTS (SELECT FROM deletion_marks WHERE mark = $1) AS deleted',
        [deletionMark],
      ),
    );
  }

  private async createProfile(
    id: string,
    displayName: string,
    currency = DEFAULT_CURRENCY,
  ) {
    for (const username of usernamesFor(displayName)) {
      const created = await this.db.rows(
        `INSERT INTO profiles (id, username, display_name, currency) VALUES ($1, $2, $3, $4)
         ON CONFLICT (username) DO NOTHING RETURNING id`,
        [id, username, displayName, currency],
      );
      if (created.length > 0) return;
    }
    throw new Error('No free username was found');
  }
}
