import type { AgentOptions, IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import axios, { type AxiosInstance } from 'axios';
import {
  type RequestFilteringAgentOptions,
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import { ApiError } from '../common/api-error';
import {
  addressNotPublic,
  imageTooLarge,
  notAWebLink,
  pageNotFound,
  siteRefused,
  siteUnreachable,
} from './fetch-errors';
import { type Fetched, Fetcher, type FetchOptions } from './fetcher';

export const MAX_FETCH_BYTES = 10 * 1024 * 1024;
const TIME_LIMIT_MS = 15_000;
const MAX_REDIRECTS = 8;

const ACCEPT = {
  page: 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.5',
  image: 'image/jpeg,image/png,image/webp,image/*;q=0.5',
};

/**
 * Reaches public addresses only. The agents check each address as they connect
 * to it, so neither a redirect nor a name that changes its answer gets past.
 */
export class GuardedFetcher extends Fetcher {
  private readonly http: AxiosInstance;

  constructor(
    guard: AgentOptions & RequestFilteringAgentOptions = {},
    private readonly timeLimitMs = TIME_LIMIT_MS,
  ) {
    super();
    this.http = axios.create({
      httpAgent: new RequestFilteringHttpAgent(guard),
      httpsAgent: new RequestFilteringHttpsAgent(guard),
      // Through a proxy, the agents would only ever see the proxy's address.
      proxy: false,
      maxRedirects: MAX_REDIRECTS,
      responseType: 'stream',
      validateStatus: null,
      headers: { 'User-Agent': 'Mozilla/5.0 (compatible; Ladlebook/1.0)' },
    });
  }

  async fetch(url: string, { kind, signal }: FetchOptions): Promise<Fetched> {
    const address = URL.parse(url);
    if (!address || !/^https?:$/.test(address.protocol)) throw notAWebLink();

    // One deadline for the whole exchange, so that a trickle can't outlast it.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), this.timeLimitMs);
    const stop = AbortSignal.any([deadline.signal, signal ?? deadline.signal]);
    try {
      return await this.download(address.href, kind, stop);
    } catch (error) {
      signal?.throwIfAborted();
      if (error instanceof ApiError) throw error;
      throw wasStoppedByGuard(error) ? addressNotPublic() : siteUnreachable();
    } finally {
      clearTimeout(timer);
    }
  }

  private async download(
    url: string,
    kind: FetchOptions['kind'],
    signal: AbortSignal,
  ): Promise<Fetched> {
    const response = await this.http.get<Readable>(url, {
      signal,
      headers: { Accept: ACCEPT[kind] },
    });
    const { res } = response.request as {
      res: IncomingMessage & { responseUrl: string };
    };
    try {
      // Firewalls send their "prove you're human" page as 202 Accepted.
      if (response.status === 202) throw siteRefused();
      if (response.status >= 300) throw errorFor(response.status);
      const bytes = await readPastLimit(response.data);
      // The start of a long page may hold the recipe; half a picture is useless.
      if (kind === 'image' && bytes.length > MAX_FETCH_BYTES) {
        throw imageTooLarge();
      }
      return {
        url: res.responseUrl,
        contentType: res.headers['content-type'] ?? '',
        bytes: bytes.subarray(0, MAX_FETCH_BYTES),
      };
    } finally {
      res.destroy();
    }
  }
}

/** Counts unpacked bytes, and stops at the first chunk that crosses the limit. */
async function readPastLimit(body: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of body) {
    chunks.push(chunk);
    size += chunk.length;
    if (size > MAX_FETCH_BYTES) break;
  }
  return Buffer.concat(chunks);
}

function errorFor(status: number) {
  if (status === 404 || status === 410) return pageNotFound();
  return status >= 400 && status < 500 ? siteRefused() : siteUnreachable();
}

// The agents' errors carry no code, only this wording.
const wasStoppedByGuard = (error: unknown) =>
  axios.isAxiosError(error) && error.message.includes('is not allowed');
