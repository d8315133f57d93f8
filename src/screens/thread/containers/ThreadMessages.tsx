import { useState } from 'react';
import { View } from 'react-native';

import type { Party } from '../../../../domain/party';
import { ErrorNotice } from '../../../components/ui/Notice';
import { DataAgeLabel } from '../../../components/ui/ResourceView';
import { useMessageHistory } from '../../../hooks/chat/useMessageHistory';
import { useReadReceipt } from '../../../hooks/chat/useReadReceipt';
import type { ThreadState } from '../../../hooks/chat/useThread';
import { useUserId } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getServerTime } from '../../../services/serverClock';
import { selectOutboxMessages } from '../../../store/chat/selectors';
import { useAppSelector } from '../../../store/hooks';
import { MessageList } from '../components/MessageList';
import { MessagePhotoViewer } from '../components/MessagePhotoViewer';
import { OlderMessagesStatus } from '../components/OlderMessagesStatus';
import { ThreadIntro } from '../components/ThreadIntro';
import { ThreadSkeleton } from '../components/ThreadSkeleton';
import { buildThreadRows, findFirstUnreadIndex, mergeMessages } from '../threadRows';
import { DogCardShortcuts } from './DogCardShortcuts';

interface ThreadMessagesProps extends Omit<ThreadState, 'counterpart'> {
  threadId: string;
  party: Party;
  counterpartName: string;
  canSend: boolean;
  onChoosePrompt: (text: string) => void;
}

export function ThreadMessages({
  threadId,
  thread,
  unreadMessages,
  unreadAtOpen,
  party,
  counterpartName,
  canSend,
  onChoosePrompt,
}: ThreadMessagesProps) {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const history = useMessageHistory(threadId);
  const outboxMessages = useAppSelector(selectOutboxMessages).filter(
    (message) => message.threadId === threadId,
  );
  const [viewedMessageId, setViewedMessageId] = useState<string | null>(null);
  const [openedAt] = useState(getServerTime);
  const [isAtEnd, setIsAtEnd] = useState(true);

  // A message that arrives below the viewport stays unread until the user scrolls to it.
  const seenMessages = unreadMessages.filter(
    (message) => isAtEnd || unreadAtOpen.some(({ id }) => id === message.id),
  );
  useReadReceipt(threadId, seenMessages, history.data?.messages.at(-1));

  // With no history yet, what is in the outbox still shows.
  const loadedHistory = history.data ?? { messages: [], hasOlder: Boolean(thread?.activity) };
  const messages = mergeMessages(loadedHistory, outboxMessages, userId);
  const lastQueuedId = messages.findLast(({ status }) => status === 'queued')?.id;
  const hasSentSinceOpening = messages.some(({ sentAt }) => sentAt >= openedAt);
  const isLoading = !history.data && !history.error;
  if (isLoading && !lastQueuedId && !hasSentSinceOpening) return <ThreadSkeleton />;

  // Offline, the page's banner gives the cause, and the user can still start a new thread.
  const hasLoadFailed = !history.data && history.error !== null && isOnline;
  const isStartLoaded = !loadedHistory.hasOlder && !hasLoadFailed;
  const rows = buildThreadRows(messages, !isStartLoaded, unreadAtOpen);

  return (
    <>
      {history.error && history.updatedAt !== null && (
        <DataAgeLabel updatedAt={history.updatedAt} className="py-1.5" />
      )}
      {hasLoadFailed && (
        <View className="p-4">
          <ErrorNotice error={history.error} onRetry={history.retry} />
        </View>
      )}
      <MessageList
        rows={rows}
        firstUnreadIndex={findFirstUnreadIndex(rows, unreadAtOpen)}
        counterpartName={counterpartName}
        lastQueuedId={lastQueuedId}
        header={
          <OlderMessagesStatus
            hasOlder={loadedHistory.hasOlder && !hasLoadFailed}
            isLoading={isLoading || history.isLoadingOlder}
            onLoad={history.loadOlderPage}
          />
        }
        intro={<ThreadIntro party={party} onChoosePrompt={canSend ? onChoosePrompt : null} />}
        isAtEnd={isAtEnd}
        newMessageCount={unreadMessages.length - seenMessages.length}
        onIsAtEndChange={setIsAtEnd}
        onScrollNearStart={history.loadOlderPage}
        onOpenPhoto={setViewedMessageId}
      />
      {canSend && isStartLoaded && (
        <DogCardShortcuts threadId={threadId} party={party} messages={messages} />
      )}
      {viewedMessageId !== null && (
        <MessagePhotoViewer
          messages={messages}
          initialMessageId={viewedMessageId}
          counterpartName={counterpartName}
          onClose={() => setViewedMessageId(null)}
        />
      )}
    </>
  );
}
