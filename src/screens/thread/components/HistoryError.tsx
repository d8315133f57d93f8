import { View } from 'react-native';

import { getErrorCode } from '../../../../domain/errors';
import { ErrorNotice } from '../../../components/ui/Notice';

/** Renders nothing while offline: the page says so already, and the user can still write. */
export function HistoryError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  if (!error || getErrorCode(error) === 'offline') return null;
  return (
    <View className="p-4">
      <ErrorNotice error={error} onRetry={onRetry} />
    </View>
  );
}
