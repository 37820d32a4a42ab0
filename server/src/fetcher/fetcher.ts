export interface FetchOptions {
  kind: 'page' | 'image';
  signal?: AbortSignal;
}

export interface Fetched {
  /** Where the redirects ended. */
  url: string;
  contentType: string;
  bytes: Buffer;
}

/** The server's only way to an address that a cook supplied. */
export abstract class Fetcher {
  /** Rejects with an error whose status and message are fit to answer with. */
  abstract fetch(url: string, options: FetchOptions): Promise<Fetched>;
}
