import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { MessageHistory } from '../../../../domain/chat/history';
import { buildDogCard } from '../../../../domain/chat/message';
import { listUnreadMessages } from '../../../../domain/chat/thread';
import type { Party } from '../../../../domain/party';
import { PhotoViewer, type ViewerPhoto } from '../../../components/photos/PhotoViewer';
import { DataAgeLabel } from '../../../components/ui/ResourceView';
import { useDogSharing } from '../../../hooks/chat/useDogSharing';
import { useMessageHistory } from '../../../hooks/chat/useMessageHistory';
import { useReadReceipt } from '../../../hooks/chat/useReadReceipt';
import type { ThreadState } from '../../../hooks/chat/useThread';
import { useUserId } from '../../../hooks/useCurrentUser';
import { selectOutboxMessages } from '../../../store/chat/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { outboxItemDiscarded, outboxItemRetried } from '../../../store/outbox/slice';
import { DogCardShortcuts } from '../components/DogCardShortcuts';
import { HistoryError } from '../components/HistoryError';
import { MessageList } from '../components/MessageList';
import { OlderMessagesStatus } from '../components/OlderMessagesStatus';
import { ThreadIntro } from '../components/ThreadIntro';
import { ThreadSkeleton } from '../components/ThreadSkeleton';
import { buildThreadRows, mergeMessages } from '../threadRows';

interface ThreadMessagesProps extends Pick<ThreadState, 'thread' | 'unreadAtOpen'> {
  threadId: string;
  party: Party;
  counterpartName: string;
  canSend: boolean;
  onChoosePrompt: (text: string) => void;
}

export function ThreadMessages(props: ThreadMessagesProps) {
  const { threadId, thread, unreadAtOpen, party, counterpartName, canSend, onChoosePrompt } = props;
  const userId = useUserId();
  const dispatch = useAppDispatch();
  const history = useMessageHistory(threadId);
  const { dogs, shareDog } = useDogSharing(threadId, party);
  const outboxMessages = useAppSelector(selectOutboxMessages).filter(
    (message) => message.threadId === threadId,
  );
  const [viewer, setViewer] = useState<{ photos: ViewerPhoto[]; initialIndex: number } | null>(
    null,
  );
  useReadReceipt(threadId, listUnreadMessages(thread, party), history.data?.messages.at(-1));

  // With no history yet, what is in the outbox still shows.
  const loaded: MessageHistory = history.data ?? {
    messages: [],
    hasOlder: Boolean(thread?.activity),
  };
  const messages = mergeMessages(loaded, outboxMessages, userId);
  const lastQueuedId = messages.filter(({ status }) => status === 'queued').at(-1)?.id;
  const unsharedDogs = dogs.filter(
    (dog) => !messages.some(({ dogCard }) => shallowEqual(dogCard, buildDogCard(dog))),
  );

  function openPhoto(messageId: string): void {
    const photos = messages.flatMap(({ id, photo, body }) =>
      photo?.url ? [{ id, url: photo.url, caption: body }] : [],
    );
    setViewer({ photos, initialIndex: photos.findIndex(({ id }) => id === messageId) });
  }

  if (!history.data && !history.error && !lastQueuedId) return <ThreadSkeleton />;
  return (
    <>
      {history.error && history.updatedAt !== null && (
        <DataAgeLabel updatedAt={history.updatedAt} className="py-1.5" />
      )}
      {!history.data && <HistoryError error={history.error} onRetry={history.retry} />}
      <MessageList
        rows={buildThreadRows(messages, loaded.hasOlder, unreadAtOpen)}
        counterpartName={counterpartName}
        lastQueuedId={lastQueuedId}
        header={
          <OlderMessagesStatus
            hasOlder={loaded.hasOlder}
            isLoading={history.isLoadingOlder}
            onLoad={history.data ? history.loadOlder : history.retry}
          />
        }
        intro={<ThreadIntro party={party} onChoosePrompt={onChoosePrompt} />}
        onScrollNearStart={history.loadOlder}
        onOpenPhoto={openPhoto}
        onRetry={(messageId) => dispatch(outboxItemRetried(messageId))}
        onDiscard={(messageId) => dispatch(outboxItemDiscarded(messageId))}
      />
      {canSend && !loaded.hasOlder && <DogCardShortcuts dogs={unsharedDogs} onShare={shareDog} />}
      {viewer && <PhotoViewer {...viewer} onClose={() => setViewer(null)} />}
    </>
  );
}
