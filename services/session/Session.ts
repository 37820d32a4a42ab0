import type {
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
import { Watched } from '../Watched';
import {
  openAccount,
  wipeAccount,
  type Account,
  type DataDevice,
} from './openAccount';

interface SessionState {
  account: Account | null;
  /** The server ended the last sign-in. Its unsent writes wait for that cook's return. */
  wasForcedOut: boolean;
}

type KeychainEntry =
  | (SignedIn & {
      /** If this sign-in now ends, the account is gone, though the reply may never have come. */
      deletionAsked?: boolean;
    })
  // Lets the next start finish a wipe that a crash cut short.
  | { wiping: string };

interface SignInInUse {
  account: Account;
  tokens: Tokens;
  ended: AbortController;
}

/** Who is signed in on this phone. */
export class Session {
  readonly state = new Watched<SessionState>({
    account: null,
    wasForcedOut: false,
  });

  private current: SignInInUse | null = null;
  private deleting = false;

  constructor(
    private readonly device: DataDevice,
    private readonly phoneTime: () => number = () => Date.now(),
  ) {}

  /** Opens the account that was last signed in, without the network. */
  async start() {
    const entry = await this.recall();
    if (!entry) return;
    await ('wiping' in entry ? this.wipe(entry.wiping) : this.open(entry));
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
    const closed = await this.close();
    if (!closed) return;
    const { refreshToken } = closed.tokens.current;
    // If this never arrives the token expires in time, and nobody holds it meanwhile.
    this.post(paths.signOut, { refreshToken }).catch(() => {});
    try {
      await this.wipe(closed.account.id);
    } finally {
      this.state.set({ account: null, wasForcedOut: false });
    }
  }

  async deleteAccount({ api }: Account) {
    this.deleting = true;
    try {
      const entry = await this.recall();
      if (entry) await this.remember({ ...entry, deletionAsked: true });
      await api.stream(paths.me, undefined, { method: 'DELETE' });
    } finally {
      this.deleting = false;
    }
    await this.signOut();
  }

  /** Stops all of the account's requests and writes, and leaves its data as it is. */
  async close() {
    const { current } = this;
    this.current = null;
    current?.ended.abort();
    await current?.account.close();
    return current;
  }

  private async enter(url: string, form: object) {
    const signedIn = await this.post<SignedIn>(url, form);
    await this.close();
    await this.remember(signedIn);
    await this.open(signedIn);
  }

  private async open(signedIn: SignedIn) {
    const ended = new AbortController();
    const tokens = new Tokens(signedIn, refreshToken =>
      this.refresh(refreshToken, ended.signal),
    );
    const api = new ApiClient(this.device, tokens, ended.signal);
    const account = await openAccount(
      this.device,
      api,
      signedIn.profile,
      this.phoneTime,
    );
    this.current = { account, tokens, ended };
    this.state.set({ account, wasForcedOut: false });
  }

  private async refresh(refreshToken: string, ended: AbortSignal) {
    try {
      const signedIn = await this.post<SignedIn>(
        paths.refresh,
        { refreshToken },
        ended,
      );
      if (ended.aborted) throw cancelledError();
      await this.remember({ ...signedIn, deletionAsked: this.deleting });
      return signedIn;
    } catch (error) {
      // Only the server's own word ends a sign-in: no timeout, 5xx or lost reply does.
      if (hasCode(error, 'session_ended')) await this.forceOut();
      throw error;
    }
  }

  private async forceOut() {
    await this.close();
    const entry = await this.recall();
    if (entry && 'profile' in entry && entry.deletionAsked) {
      await this.wipe(entry.profile.id);
    }
    await this.device.keychain.clear();
    this.state.set({ account: null, wasForcedOut: true });
  }

  private async wipe(accountId: string) {
    // A full phone may refuse the note, and the tokens must go all the same.
    await this.remember({ wiping: accountId }).catch(() =>
      this.device.keychain.clear(),
    );
    await wipeAccount(this.device, accountId);
    await this.device.keychain.clear();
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
