import { hasStatus } from '../../services/AppError';

/** A failed query keeps its last data, so what has been hidden must arrive as a result. */
export function nullIfGone(error: unknown) {
  if (hasStatus(error, 404)) return null;
  throw error;
}
