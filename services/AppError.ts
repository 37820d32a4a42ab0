/** A failure whose message is fit to show. `status` is set when a server answered. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export const offlineError = (status: number | null = null) =>
  new AppError(
    'offline',
    "You're offline, or the server can't be reached. Check your connection and try again.",
    status,
  );

export const cancelledError = () => new AppError('cancelled', 'Cancelled');

export const storageFullError = () =>
  new AppError(
    'storage_full',
    "This phone's storage is full. Free some space and try again.",
  );

export const hasCode = (error: unknown, code: string) =>
  error instanceof AppError && error.code === code;

export const hasStatus = (error: unknown, status: number) =>
  error instanceof AppError && error.status === status;

export const messageOf = (error: unknown) =>
  error instanceof AppError
    ? error.message
    : 'Something went wrong. Please try again.';
