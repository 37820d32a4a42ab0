import type {
  DeletionAnswer,
  ResetPassword,
  SignedIn,
  SignIn,
  SignUp,
} from '../../shared/schemas/auth';
import { ApiClient } from '../api/ApiClient';
import { paths } from '../api/paths';
import { send } from '../api/send';
import { Tokens } from '../api/Tokens';
import { cancelledError, hasCode } from '../AppError';
import { oneAtATime } from '../pacing';
import { Watched } from '../Watched';
import { filesUntil } from './filesUntil';
import { HeldAccounts, type HeldAccount } from './HeldAccounts';
import {
  openAccount,
  wipeAccount,
  type Account,
  type DataDevice,
} from './openAccount';

interface SessionState {
  account: Account | null;
  /** How the server ended the last sign-in. After `forcedOut`, its unsent writes wait for that cook's return. */
  ending: 'forcedOut' | 'deleted' | null;
}

type KeychainEntry =
  | SignedIn
  // Lets the next start finish a wipe that a crash cut short.
  | { wiping: string };

interface SignInInUse {
  account: Account;
  tokens: Tokens;
  ended: AbortController;
}

/** Who is signed in on this phone. */
export class Session {
  readonly state = new Watched<SessionState>({ account: null, ending: null });

  private current: SignInInUse | null = null;
  private lastAccountId?: string;
  private stopWatching?: () => void;
  private readonly held: HeldAccounts;
  /** For whatever changes the keychain or the open account. No turn waits for the network. */
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly device: DataDevice,
    private readonly phoneTime: () => number = () => Date.now(),
  ) {
    this.held = new HeldAccounts(device.storage.open('accounts'));
  }

  /** Opens the account that was last signed in, without the network. */
  start() {
    return this.inTurn(async () => {
      const entry = await this.recall();
      if (entry) {
        await ('wiping' in entry ? this.wipe(entry.wiping) : this.open(entry));
      }
      this.stopWatching = this.device.network.watch(connected => {
        // What fails is tried again at the next start or connection.
        if (connected) this.wipeDeletedAccounts().catch(() => {});
      });
    });
  }

  signUp(form: SignUp) {
    return this.enter(paths.signUp, form);
  }

  signIn(form: SignIn) {
    return this.enter(paths.signIn, form);
  }

  forgotPassword(form: { email: string }) {
    return this.post<void>(paths.forgotPassword, form);
  }

  resetPassword(form: ResetPassword) {
    return this.enter(paths.resetPassword, form);
  }

  /** Wipes the phone's copy, unsent writes included. It works offline. */
  async signOut() {
    const { account } = this.state.get();
    if (!account) return;
    await this.inTurn(async () => {
      if (this.current) {
        const { refreshToken } = this.current.tokens.current;
        // If this never arrives the token expires in time, and nobody holds it meanwhile.
        this.post(paths.signOut, { refreshToken }).catch(() => {});
      }
      await this.leave(account.id, null);
    });
  }

  async deleteAccount({ api }: Account) {
    await api.stream(paths.me, undefined, { method: 'DELETE' });
    await this.signOut();
  }

  /** Stops all requests and writes, and leaves the data as it is. */
  close() {
    return this.inTurn(() => {
      this.stopWatching?.();
      return this.closeAccount();
    });
  }

  private async enter(url: string, form: object) {
    const signedIn = await this.post<SignedIn>(url, form);
    await this.inTurn(async () => {
      await this.closeAccount();
      await this.remember(signedIn);
      await this.open(signedIn);
    });
  }

  private async open(signedIn: SignedIn) {
    const { profile, deletionMark } = signedIn;
    const held = { id: profile.id, deletionMark };
    const ended = new AbortController();
    const tokens = new Tokens(signedIn, refreshToken =>
      this.refresh(refreshToken, held, ended.signal),
    );
    const files = filesUntil(ended.signal, this.device.files);
    const device = { ...this.device, files };
    const api = new ApiClient(device, tokens, ended.signal);
    const account = await openAccount(device, api, profile, this.phoneTime);
    this.current = { account, tokens, ended };
    this.state.set({ account, ending: null });
    // A full phone must still open, and each start tries again.
    this.held.add(held).catch(() => {});
  }

  private async closeAccount() {
    const { current } = this;
    this.current = null;
    current?.ended.abort();
    await current?.account.close();
  }

  private async refresh(
    refreshToken: string,
    held: HeldAccount,
    ended: AbortSignal,
  ) {
    const unlessEnded = (task: () => Promise<void>) =>
      this.inTurn(() =>
        ended.aborted ? Promise.reject(cancelledError()) : task(),
      );
    try {
      const signedIn = await this.post<SignedIn>(
        paths.refresh,
        { refreshToken },
        ended,
      );
      await unlessEnded(() => this.remember(signedIn));
      return signedIn;
    } catch (error) {
      // Only the server's own word ends a sign-in: no timeout, 5xx or lost reply does.
      if (hasCode(error, 'session_ended')) {
        const deleted = await this.wasDeleted(held, ended).catch(() => false);
        await unlessEnded(() =>
          this.leave(held.id, deleted ? 'deleted' : 'forcedOut'),
        );
      }
      throw error;
    }
  }

  private async leave(accountId: string, ending: SessionState['ending']) {
    this.lastAccountId = accountId;
    await this.closeAccount();
    try {
      if (ending === 'forcedOut') await this.device.keychain.clear();
      else await this.wipe(accountId);
    } finally {
      this.state.set({ account: null, ending });
    }
  }

  /** An unknown token doesn't tell: after a restore, the phone's copy may be the only one. */
  private async wasDeleted(
    { deletionMark }: HeldAccount,
    signal?: AbortSignal,
  ) {
    const { deleted } = await this.post<DeletionAnswer>(
      paths.wasDeleted,
      { deletionMark },
      signal,
    );
    return deleted;
  }

  /** For the accounts that were forced out. The open one hears of its deletion as it syncs. */
  private async wipeDeletedAccounts() {
    for (const held of await this.held.all()) {
      if (held.id === this.current?.account.id) continue;
      if (!(await this.wasDeleted(held))) continue;
      await this.erase(held.id);
      if (this.state.get().ending && held.id === this.lastAccountId) {
        this.state.set({ account: null, ending: 'deleted' });
      }
    }
  }

  private async wipe(accountId: string) {
    // A full phone may refuse the note, and the tokens must go all the same.
    await this.remember({ wiping: accountId }).catch(() =>
      this.device.keychain.clear(),
    );
    await this.erase(accountId);
    await this.device.keychain.clear();
  }

  private async erase(accountId: string) {
    await wipeAccount(this.device, accountId);
    await this.held.remove(accountId);
  }

  private async recall() {
    // Android can lose the key. Signing in again then finds the store as it was.
    const secret = await this.device.keychain.read().catch(() => null);
    return secret === null ? null : (JSON.parse(secret) as KeychainEntry);
  }

  private remember(entry: KeychainEntry) {
    return this.device.keychain.write(JSON.stringify(entry));
  }

  private post<Reply>(url: string, data: object, signal?: AbortSignal) {
    return send<Reply>(this.device.apiUrl, {
      method: 'POST',
      url,
      data,
      signal,
    });
  }
}
