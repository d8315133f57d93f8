import { View } from 'react-native';

import { chatText } from '../../i18n/chat';
import { commonText } from '../../i18n/common';
import { useAppDispatch } from '../../store/hooks';
import { outboxItemDiscarded, outboxItemRetried } from '../../store/outbox/slice';
import { Button } from '../ui/Button';

interface FailedItemActionsProps {
  itemId: string;
  canDiscard?: boolean;
}

/** Retry and discard for an outbox item that has failed. */
export function FailedItemActions({ itemId, canDiscard = true }: FailedItemActionsProps) {
  const dispatch = useAppDispatch();
  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      {canDiscard && (
        <Button
          size="compact"
          variant="dangerOutline"
          label={chatText.message.discard}
          onPress={() => dispatch(outboxItemDiscarded(itemId))}
        />
      )}
      <Button
        size="compact"
        variant="secondary"
        label={commonText.retry}
        onPress={() => dispatch(outboxItemRetried(itemId))}
      />
    </View>
  );
}
