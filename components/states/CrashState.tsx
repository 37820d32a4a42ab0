import type { FallbackProps } from 'react-error-boundary';
import { AppError } from '../../services/AppError';
import { ScrollBody } from '../layout/ScrollBody';
import { ErrorState } from './ErrorState';

/** Takes the place of a screen that threw. */
export function CrashState({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <ScrollBody>
      <ErrorState
        title="Something went wrong"
        message={
          error instanceof AppError
            ? error.message
            : 'This screen couldn’t be shown. Your recipes are safe.'
        }
        onRetry={resetErrorBoundary}
      />
    </ScrollBody>
  );
}
