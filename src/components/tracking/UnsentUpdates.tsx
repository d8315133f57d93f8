import { View } from 'react-native';

import { AppError } from '../../../domain/errors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { commonText } from '../../i18n/common';
import { describeError } from '../../i18n/errors';
import { trackingText } from '../../i18n/tracking';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  outboxItemDiscarded,
  outboxItemRetried,
  selectOutboxItems,
} from '../../store/outbox/slice';
import type { OutboxItem } from '../../store/outbox/types';
import { OutboxImage } from '../photos/OutboxImage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

const text = trackingText.unsent;

function describeItem({ payload }: OutboxItem): string {
  if (payload.kind === 'serviceNote') return trackingText.feed.notes[payload.noteKind];
  return payload.kind === 'serviceEnd' ? text.end : text.photo;
}

function UnsentRow({ item }: { item: OutboxItem }) {
  const dispatch = useAppDispatch();
  const progressText = useIsOnline() ? text.sending : text.queued;
  const { id, photo, failure, payload } = item;

  return (
    <View className={`gap-2 rounded-2xl p-3 ${failure ? 'bg-danger-tint' : 'bg-muted'}`}>
      <View accessible className="flex-row items-center gap-3">
        {photo ? (
          <OutboxImage itemId={id} className="h-11 w-11 rounded-xl" />
        ) : (
          <View className="h-11 w-11 items-center justify-center rounded-xl bg-card">
            <Icon name={failure ? 'alert-circle' : 'time-outline'} />
          </View>
        )}
        <View className="flex-1">
          <AppText variant="smallStrong">{describeItem(item)}</AppText>
          <AppText variant="small" color={failure ? 'danger' : 'secondary'}>
            {failure ? describeError(new AppError(failure.code, failure.details)) : progressText}
          </AppText>
        </View>
      </View>
      {failure && (
        <View className="flex-row justify-end gap-2">
          {/* Tracking has already stopped for an End, so it can only be retried. */}
          {payload.kind !== 'serviceEnd' && (
            <Button
              variant="dangerOutline"
              size="compact"
              label={text.discard}
              onPress={() => dispatch(outboxItemDiscarded(id))}
            />
          )}
          <Button
            variant="secondary"
            size="compact"
            label={commonText.retry}
            onPress={() => dispatch(outboxItemRetried(id))}
          />
        </View>
      )}
    </View>
  );
}

/** The photos, notes and End of a booking that are still in this device's outbox, newest first. */
export function UnsentUpdates({ bookingId }: { bookingId: string }) {
  return useAppSelector(selectOutboxItems)
    .filter(({ payload }) => payload.kind !== 'message' && payload.bookingId === bookingId)
    .reverse()
    .map((item) => <UnsentRow key={item.id} item={item} />);
}
