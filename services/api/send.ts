import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ErrorBody } from '../../shared/schemas/common';
import { AppError, offlineError } from '../AppError';
import { untilSilent } from './untilSilent';

export interface ApiRequest extends AxiosRequestConfig<unknown> {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === 'object' &&
  body !== null &&
  ['statusCode', 'code', 'message'].every(field => field in body);

/** Limits aside, a reply that isn't in our server's words may be a proxy's or a Wi-Fi portal's, and decides nothing. */
export function errorOfReply(status: number, body: unknown) {
  if (isErrorBody(body)) {
    return new AppError(body.code, body.message, body.statusCode);
  }
  if (status === 413) {
    return new AppError('too_large', 'That is too large to send.', status);
  }
  if (status === 429) {
    return new AppError('rate_limited', 'Too many tries. Wait a bit.', status);
  }
  return offlineError(status);
}

/** Makes one request. It fails only with an `AppError`. */
export function send<Reply>(
  baseURL: string,
  request: ApiRequest,
  stop?: AbortSignal,
): Promise<Reply> {
  return untilSilent([request.signal, stop], async (signal, heard) => {
    const reply = await axios
      .request<Reply>({
        ...request,
        baseURL,
        signal,
        onUploadProgress(progress) {
          heard();
          request.onUploadProgress?.(progress);
        },
        onDownloadProgress(progress) {
          heard();
          request.onDownloadProgress?.(progress);
        },
      })
      .catch((error: unknown) => {
        throw isAxiosError(error) && error.response
          ? errorOfReply(error.response.status, error.response.data)
          : offlineError();
      });
    const type: unknown = reply.headers['content-type'];
    if (String(type).startsWith('text/html')) throw offlineError();
    return reply.data;
  });
}
