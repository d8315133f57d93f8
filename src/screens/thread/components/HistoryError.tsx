import { View } from 'react-native';

import { getErrorCode } from '../../../../domain/errors';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/Notice';
import { commonText } from '../../../i18n/common';

/** Renders nothing while offline: the page says so already, and the user can still write. */
export function HistoryError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  if (!error || getErrorCode(error) === 'offline') return null;
  return (
    <View className="p-4">
      <ErrorNotice error={error}>
        <Button variant="secondary" size="compact" label={commonText.retry} onPress={onRetry} />
      </ErrorNotice>
    </View>
  );
}
