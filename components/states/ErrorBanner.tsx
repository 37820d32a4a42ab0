import { messageOf } from '../../services/AppError';
import { Banner } from './Banner';

/** Says why an action failed. Without an error, it shows nothing. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner title={messageOf(error)} /> : null;
}
