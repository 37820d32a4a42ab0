import { hasStatus, offlineError } from '../AppError';
import type { Device, PickedDocument, UploadPart } from '../device/Device';
import { eventReader } from './eventReader';
import { errorOfReply, send, type ApiRequest } from './send';
import type { Tokens } from './Tokens';
import { untilSilent } from './untilSilent';

type Options = Pick<ApiRequest, 'params' | 'signal'>;

interface StreamOptions<Progress> {
  method?: 'POST' | 'DELETE';
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

interface DocumentOptions<Progress> {
  signal: AbortSignal;
  onUpload: (fraction: number) => void;
  onProgress: (progress: Progress) => void;
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

// Without it axios labels a form as URL-encoded, which Android refuses to send.
const formHeaders = (data: unknown): Record<string, string> =>
  data instanceof FormData ? { 'Content-Type': 'multipart/form-data' } : {};

/** Calls the API as one account, until `closed` aborts. */
export class ApiClient {
  constructor(
    private readonly device: Pick<Device, 'apiUrl' | 'files'>,
    private readonly tokens: Tokens,
    private readonly closed: AbortSignal,
  ) {}

  request<Reply>(request: ApiRequest): Promise<Reply> {
    const headers = { ...formHeaders(request.data), ...request.headers };
    return this.authorized(bearer =>
      send(
        this.device.apiUrl,
        { ...request, headers: { ...headers, ...bearer } },
        this.closed,
      ),
    );
  }

  get<Reply>(url: string, options?: Options) {
    return this.request<Reply>({ ...options, method: 'GET', url });
  }

  post<Reply = void>(url: string, data?: unknown, options?: Options) {
    return this.request<Reply>({ ...options, method: 'POST', url, data });
  }

  put<Reply = void>(url: string, data?: unknown, options?: Options) {
    return this.request<Reply>({ ...options, method: 'PUT', url, data });
  }

  patch<Reply = void>(url: string, data?: unknown, options?: Options) {
    return this.request<Reply>({ ...options, method: 'PATCH', url, data });
  }

  delete<Reply = void>(url: string, options?: Options) {
    return this.request<Reply>({ ...options, method: 'DELETE', url });
  }

  upload<Reply>(url: string, file: UploadPart, options?: Options) {
    const form = new FormData();
    form.append('file', file);
    return this.post<Reply>(url, form, options);
  }

  /** Makes a long call, whose heartbeat keeps the connection from counting as silent. */
  async stream<Result, Progress = unknown>(
    url: string,
    data: unknown,
    { method = 'POST', signal, onProgress }: StreamOptions<Progress> = {},
  ): Promise<Result> {
    const reader = eventReader<Result, Progress>(onProgress);
    const text = await this.request<string>({
      method,
      url,
      data,
      signal,
      headers: { Accept: 'text/event-stream' },
      onDownloadProgress: reader.onDownloadProgress,
    });
    return reader.finish(text);
  }

  /** A long call whose body is a file of any size. */
  async streamDocument<Result, Progress>(
    url: string,
    file: PickedDocument,
    options: DocumentOptions<Progress>,
  ): Promise<Result> {
    const post = await file.prepare();
    return this.authorized(bearer =>
      untilSilent([options.signal, this.closed], async (signal, heard) => {
        const progress = eventReader(options.onProgress);
        const { status, text } = await post(this.device.apiUrl + url, {
          signal,
          headers: { ...bearer, Accept: 'text/event-stream' },
          onSent(fraction) {
            heard();
            options.onUpload(fraction);
          },
          onReply(textSoFar) {
            heard();
            progress.readTo(textSoFar);
          },
        }).catch(() => Promise.reject(offlineError()));
        if (status >= 300) throw errorOfReply(status, jsonIn(text));
        // Read afresh, since only the whole text is sure not to be garbled.
        return eventReader<Result, Progress>().finish(text);
      }),
    );
  }

  download(url: string, path: string, options?: Pick<Options, 'signal'>) {
    const { apiUrl, files } = this.device;
    return this.authorized(headers =>
      untilSilent([options?.signal, this.closed], async (signal, heard) => {
        const transfer = { headers, signal, onProgress: heard };
        const status = await files
          .download(apiUrl + url, path, transfer)
          .catch(() => Promise.reject(offlineError()));
        if (status !== 200) throw errorOfReply(status, null);
      }),
    );
  }

  private async authorized<Reply>(
    call: (headers: { Authorization: string }) => Promise<Reply>,
  ) {
    const callWith = (token: string) =>
      call({ Authorization: `Bearer ${token}` });
    const { accessToken } = this.tokens.current;
    try {
      return await callWith(accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      await this.tokens.replace(accessToken);
      return callWith(this.tokens.current.accessToken);
    }
  }
}
