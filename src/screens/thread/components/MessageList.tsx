import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { Chip } from '../../../components/ui/Chip';
import { CountBadge } from '../../../components/ui/CountBadge';
import { IconButton } from '../../../components/ui/IconButton';
import type { Tone } from '../../../components/ui/tones';
import { useServerTime } from '../../../hooks/useServerTime';
import { chatText, formatChatDay } from '../../../i18n/chat';
import type { ThreadRow } from '../threadRows';
import { MessageBubble } from './MessageBubble';

// In viewport heights from the end. Within it the list follows new messages.
const FOLLOW_THRESHOLD = 0.25;
// In viewport heights from the start.
const LOAD_OLDER_THRESHOLD = 0.5;
const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  // An animation would fall behind the keyboard, or a burst of messages, and stop following.
  animateAutoScrollToBottom: false,
};
const LIST_PADDING = { paddingHorizontal: 16 };

interface MessageListProps {
  rows: ThreadRow[];
  /** The list opens at this row, or at its end if there is none. */
  firstUnreadIndex: number | undefined;
  counterpartName: string;
  /** The list scrolls to its end when this changes. */
  lastQueuedId: string | undefined;
  header: ReactElement;
  intro: ReactElement;
  isAtEnd: boolean;
  /** How many messages have arrived below the viewport. */
  newMessageCount: number;
  onIsAtEndChange: (isAtEnd: boolean) => void;
  onScrollNearStart: () => void;
  onOpenPhoto: (messageId: string) => void;
}

function Separator({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View className="flex-row justify-center pb-3 pt-1">
      <Chip label={label} tone={tone} />
    </View>
  );
}

export function MessageList({
  rows,
  firstUnreadIndex,
  lastQueuedId,
  header,
  intro,
  isAtEnd,
  newMessageCount,
  onIsAtEndChange,
  onScrollNearStart,
  ...bubbleProps
}: MessageListProps) {
  const now = useServerTime();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const previousOffset = useRef(0);

  // Unread messages can arrive after the saved page is shown. The list then mounts again at them,
  // unless the user has started to scroll.
  const [initialPosition, setInitialPosition] = useState<'unread' | 'end' | null>(null);
  if (initialPosition === null) {
    if (!isAtEnd) setInitialPosition('end');
    else if (firstUnreadIndex !== undefined) setInitialPosition('unread');
  }

  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    onIsAtEndChange(distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD);

    // `onStartReached` would also fire when the thread opens at an early unread message.
    const isNearStart = contentOffset.y < layoutMeasurement.height * LOAD_OLDER_THRESHOLD;
    if (isNearStart && contentOffset.y < previousOffset.current) onScrollNearStart();
    previousOffset.current = contentOffset.y;
  }

  function renderRow({ item: row }: { item: ThreadRow }): ReactElement {
    switch (row.type) {
      case 'intro':
        return intro;
      case 'day':
        return <Separator tone="neutral" label={formatChatDay(row.day, now)} />;
      case 'unread':
        return <Separator tone="live" label={chatText.unreadCount(row.count)} />;
      case 'message':
        return <MessageBubble message={row.message} endsGroup={row.endsGroup} {...bubbleProps} />;
    }
  }

  return (
    <View className="flex-1">
      <FlashList
        key={initialPosition ?? 'end'}
        ref={listRef}
        role="region"
        aria-label={chatText.list.label}
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        contentContainerStyle={LIST_PADDING}
        initialScrollIndex={initialPosition === 'unread' ? firstUnreadIndex : undefined}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      />
      {!isAtEnd && (
        <View className="absolute bottom-3 right-4">
          <IconButton
            variant="floating"
            icon="chevron-down"
            label={chatText.list.jumpToLatest(newMessageCount)}
            onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          />
          <View aria-hidden className="pointer-events-none absolute -right-1 -top-2">
            <CountBadge count={newMessageCount} />
          </View>
        </View>
      )}
    </View>
  );
}
