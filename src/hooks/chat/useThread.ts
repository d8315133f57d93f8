import { useEffect, useState } from 'react';

import {
  buildThreadId,
  listUnreadMessages,
  type MessageReference,
  type Thread,
} from '../../../domain/chat/thread';
import {
  getOtherParty,
  type Party,
  type PartyIds,
  type PublicIdentity,
} from '../../../domain/party';
import { createDocumentSource } from '../../services/listeners';
import { counterpartSaved } from '../../store/chat/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useActionQuery } from '../useActionQuery';
import { useListener } from '../useListener';
import { useInbox } from './useInbox';

export interface ThreadState {
  /** Null if the pair has no thread, or none is known on this device. */
  thread: Thread | null;
  /** Empty until the server answers: marking them read any sooner would empty `unreadAtOpen`. */
  unreadMessages: MessageReference[];
  /** Fixed at the server's first answer, so that the marker stays after they have been read. */
  unreadAtOpen: MessageReference[];
  counterpart: PublicIdentity | undefined;
}

export function useThread(partyIds: PartyIds, party: Party): ThreadState {
  const threadId = buildThreadId(partyIds);
  const dispatch = useAppDispatch();
  // The inbox's saved copy is kept current all session, so the thread needs none of its own.
  const { data } = useListener({ ...createDocumentSource('threads', threadId), cacheKey: null });
  const inboxThread = useInbox().data?.find(({ id }) => id === threadId) ?? null;
  const thread = data === undefined ? inboxThread : data;

  const unreadMessages = listUnreadMessages(data ?? null, party);
  const [unreadAtOpen, setUnreadAtOpen] = useState<MessageReference[]>();
  if (data !== undefined && !unreadAtOpen) setUnreadAtOpen(unreadMessages);

  const savedCounterpart = useAppSelector((state) => state.chat.counterparts[threadId]);
  const isNewFromLink = data === null && !savedCounterpart && party === 'owner';
  const { data: caregiver } = useActionQuery(
    'caregivers.getPublicProfile',
    isNewFromLink ? { caregiverId: partyIds.caregiverId } : null,
  );
  useEffect(() => {
    if (caregiver) dispatch(counterpartSaved({ threadId, counterpart: caregiver.profile }));
  }, [caregiver, dispatch, threadId]);

  return {
    thread,
    unreadMessages,
    unreadAtOpen: unreadAtOpen ?? listUnreadMessages(thread, party),
    counterpart: thread?.[getOtherParty(party)] ?? savedCounterpart,
  };
}
