import { View } from 'react-native';

import { formatPreview } from '../../../../domain/chat/preview';
import type { Instant } from '../../../../domain/time';
import { DeliveryIcon } from '../../../components/chat/DeliveryIcon';
import { AppText } from '../../../components/ui/AppText';
import { PressableCard } from '../../../components/ui/Card';
import { CountBadge } from '../../../components/ui/CountBadge';
import { UserThumbnail } from '../../../components/ui/Thumbnail';
import { chatText, formatInboxTime } from '../../../i18n/chat';
import type { DeliveryStatus } from '../../../store/chat/selectors';
import type { ColorToken } from '../../../theme/theme';
import type { InboxEntry } from '../inboxEntries';

const STATUS_COLORS: Record<DeliveryStatus, ColorToken> = {
  queued: 'secondary',
  failed: 'danger',
  sent: 'secondary',
  read: 'brand',
};

interface InboxRowProps {
  entry: InboxEntry;
  draft: string | undefined;
  now: Instant;
  onPress: () => void;
}

export function InboxRow({ entry, draft = '', now, onPress }: InboxRowProps) {
  const { counterpart, lastMessage, unreadCount } = entry;
  const isUnread = unreadCount > 0;
  const showsDraft = draft.trim() !== '' && !isUnread && entry.status !== 'failed';
  const status = showsDraft ? null : entry.status;

  const name = counterpart?.displayName ?? chatText.title;
  const preview = showsDraft ? chatText.inbox.draft(draft) : formatPreview(lastMessage);
  const time = formatInboxTime(lastMessage.sentAt, now);
  const label = [
    name,
    isUnread && chatText.unreadCount(unreadCount),
    preview,
    status && chatText.status[status],
    time,
  ];

  return (
    <PressableCard
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <UserThumbnail url={counterpart?.photoUrl ?? null} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="bodyStrong" numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <AppText
            variant={isUnread ? 'detailStrong' : 'detail'}
            color={isUnread ? 'live' : 'secondary'}
          >
            {time}
          </AppText>
        </View>
        <View className="flex-row items-center gap-1">
          {status && <DeliveryIcon status={status} color={STATUS_COLORS[status]} />}
          <AppText
            variant={isUnread ? 'smallStrong' : 'small'}
            color={isUnread ? 'primary' : 'secondary'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} className="ml-1" />
        </View>
      </View>
    </PressableCard>
  );
}
