import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';

import { listThreadsWithNewMessage } from '../../../domain/chat/inbox';
import { formatPreview } from '../../../domain/chat/preview';
import { getCounterpart, type Thread } from '../../../domain/chat/thread';
import { useUserId } from '../useCurrentUser';
import { useToast } from '../useToast';
import { useOpenThread } from './useOpenThread';

/** Announces a new message, unless its thread is open. `threads` is the inbox, newest first. */
export function useMessageToasts(threads: Thread[] | undefined): void {
  const userId = useUserId();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const openThread = useOpenThread();
  const { showToast } = useToast();
  const previousThreads = useRef(threads);

  function isThreadOpen(threadId: string): boolean {
    const params: { threadId?: string } | undefined =
      navigationContainer?.getCurrentRoute()?.params;
    return params?.threadId === threadId;
  }

  const announceChanges = useEffectEvent((previous: Thread[], current: Thread[]) => {
    const thread = listThreadsWithNewMessage(previous, current, userId).find(
      ({ id }) => !isThreadOpen(id),
    );
    if (!thread?.activity) return;

    const counterpart = getCounterpart(thread, userId);
    showToast({
      tone: 'message',
      title: counterpart.displayName,
      text: formatPreview(thread.activity.lastMessage),
      onPress: () => openThread(thread, counterpart),
    });
  });

  useEffect(() => {
    if (previousThreads.current && threads) announceChanges(previousThreads.current, threads);
    previousThreads.current = threads;
  }, [threads]);
}
