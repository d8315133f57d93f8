import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { MessageReference } from '../../../domain/chat/thread';
import type { Instant } from '../../../domain/time';
import { callAction } from '../../services/actions';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';

const RETRY_COUNT = 3;

/** Marks as read the unread messages up to `lastShown`, while the user is looking at the thread. */
export function useReadReceipt(
  threadId: string,
  unreadMessages: MessageReference[],
  lastShown: MessageReference | undefined,
): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: (lastSentAt: Instant) => callAction('chat.markRead', { threadId, lastSentAt }),
    retry: RETRY_COUNT,
  });

  const shownMessages = unreadMessages.filter(
    ({ sentAt }) => lastShown && sentAt <= lastShown.sentAt,
  );
  const lastSentAt = shownMessages.at(-1)?.sentAt;
  const canMarkRead = isFocused && isForeground && isOnline;

  useEffect(() => {
    if (canMarkRead && lastSentAt !== undefined) markRead(lastSentAt);
  }, [canMarkRead, lastSentAt, markRead]);
}
