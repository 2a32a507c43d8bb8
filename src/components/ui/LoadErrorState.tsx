import { hasErrorCode } from '@/services/http';

import { ErrorState } from './ErrorState';

interface LoadErrorStateProps {
  error: Error | null;
  onRetry: () => void;
}

/** The state of a screen whose first load failed, offline or otherwise. */
export function LoadErrorState({ error, onRetry }: LoadErrorStateProps) {
  return (
    <ErrorState variant={hasErrorCode(error, 'network') ? 'offline' : 'error'} onRetry={onRetry} />
  );
}
