import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { mergeLatestPage, mergeOlderPage } from '../../../domain/chat/history';
import { createLatestMessagesSource, fetchOlderMessages } from '../../services/chat/messages';
import { useIsOnline } from '../useIsOnline';
import { useListener } from '../useListener';
import { useToast } from '../useToast';

/** A thread's latest page, kept current, joined to the older pages that have been loaded. */
export function useMessageHistory(threadId: string) {
  const { data: latestPage, ...listener } = useListener(createLatestMessagesSource(threadId));
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const [history, setHistory] = useState(latestPage);
  const [mergedPage, setMergedPage] = useState(latestPage);

  if (latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setHistory(history && latestPage ? mergeLatestPage(history, latestPage) : latestPage);
  }

  const olderPage = useMutation({
    mutationFn: fetchOlderMessages,
    onError: showError,
    onSuccess: (page, cursor) =>
      setHistory((current) => current && mergeOlderPage(current, page, cursor.id)),
  });

  function loadOlderPage(): void {
    const oldestMessage = history?.messages[0];
    const canLoad = history?.hasOlder && isOnline && !olderPage.isPending;
    if (oldestMessage && canLoad) olderPage.mutate(oldestMessage);
  }

  return {
    ...listener,
    data: history,
    loadOlderPage,
    isLoadingOlder: olderPage.isPending,
  };
}
