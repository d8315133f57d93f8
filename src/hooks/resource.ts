import { AppError } from '../../domain/errors';
import type { Instant } from '../../domain/time';

export const OFFLINE_ERROR = new AppError('offline');

/** Server data as a screen sees it, from a listener or a query. */
export interface Resource<Data> {
  /** Undefined until there is something to show. It is kept when an error follows. */
  data: Data | undefined;
  error: Error | null;
  /** When `data` was last known to be current. */
  updatedAt: Instant | null;
  retry: () => void;
}
