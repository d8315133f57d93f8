import { View } from 'react-native';

import { AppError } from '../../../domain/errors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../i18n/errors';
import { trackingText } from '../../i18n/tracking';
import type { OutboxItem } from '../../store/outbox/types';
import { FailedItemActions } from '../chat/FailedItemActions';
import { PhotoImage } from '../photos/PhotoImage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const text = trackingText.unsent;

function describeItem({ payload }: OutboxItem): string {
  if (payload.kind === 'serviceNote') return trackingText.feed.notes[payload.noteKind];
  return payload.kind === 'serviceEnd' ? text.end : text.photo;
}

function UnsentRow({ item }: { item: OutboxItem }) {
  const progressText = useIsOnline() ? text.sending : text.queued;
  const { id, photo, failure, payload } = item;

  return (
    <View className={`gap-2 rounded-2xl p-3 ${failure ? 'bg-danger-tint' : 'bg-muted'}`}>
      <View accessible className="flex-row items-center gap-3">
        {photo ? (
          <PhotoImage
            photo={{ url: photo.url, outboxItemId: id }}
            className="h-11 w-11 rounded-xl"
          />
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
      {/* Tracking has already stopped for an End, so it can only be retried. */}
      {failure && <FailedItemActions itemId={id} canDiscard={payload.kind !== 'serviceEnd'} />}
    </View>
  );
}

export function UnsentUpdates({ items }: { items: OutboxItem[] }) {
  if (items.length === 0) return null;
  return (
    <View className="gap-3">
      {items.map((item) => (
        <UnsentRow key={item.id} item={item} />
      ))}
    </View>
  );
}
