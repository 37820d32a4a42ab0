import type { SignedIn } from '../../shared/schemas/auth';

export type TokenPair = Pick<SignedIn, 'accessToken' | 'refreshToken'>;

/** One account's tokens. However many requests meet a 401 together, they share one refresh. */
export class Tokens {
  private refreshing: Promise<void> | null = null;

  constructor(
    private pair: TokenPair,
    private readonly renew: (refreshToken: string) => Promise<TokenPair>,
  ) {}

  get current() {
    return this.pair;
  }

  async replace(rejectedAccessToken: string) {
    if (rejectedAccessToken !== this.pair.accessToken) return;
    this.refreshing ??= this.renew(this.pair.refreshToken)
      .then(pair => void (this.pair = pair))
      .finally(() => (this.refreshing = null));
    await this.refreshing;
  }
}
