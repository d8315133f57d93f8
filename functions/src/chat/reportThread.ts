import type { Firestore } from 'firebase-admin/firestore';

import { compareMessages, toMessage, type Message } from '../../../domain/chat/message';
import { REPORT_REASON_LABELS } from '../../../domain/chat/report';
import { AppError } from '../../../domain/errors';
import { getOtherParty, getPartyId } from '../../../domain/party';
import { openIncident } from '../admin/incidents';
import {
  getCollection,
  getDocumentRef,
  readDocument,
  readQuery,
  runTransaction,
} from '../core/firestore';
import type { Handler } from '../core/handlers';
import { requireMembership } from './membership';

const QUOTED_MESSAGES_PER_SENDER = 20;

/** Newest first. */
async function readLatestMessages(
  db: Firestore,
  threadId: string,
  senderId: string,
): Promise<Message[]> {
  const documents = await readQuery(
    getCollection(db, 'messages')
      .where('threadId', '==', threadId)
      .where('senderId', '==', senderId)
      .orderBy('sentAt', 'desc')
      .limit(QUOTED_MESSAGES_PER_SENDER),
  );
  return documents.map(toMessage);
}

/** Operators cannot read threads, so a report carries a copy of each side's latest messages. */
export const reportThread: Handler<'chat.reportThread'> = async (
  context,
  { threadId, reason, comment },
  caller,
) => {
  const { db } = context;
  const { party, ...partyIds } = requireMembership(threadId, caller.id);
  const [reportedMessages, ownMessages] = await Promise.all([
    readLatestMessages(db, threadId, getPartyId(partyIds, getOtherParty(party))),
    readLatestMessages(db, threadId, caller.id),
  ]);
  const [lastReportedMessage] = reportedMessages;
  if (!lastReportedMessage) throw new AppError('nothingToReport');

  // One report for each message received, so that neither a retry nor a reporter can flood the list.
  const id = `chatReport_${lastReportedMessage.id}`;
  await runTransaction(db, async (transaction) => {
    const incident = await readDocument(db, 'incidents', id, transaction);
    if (incident?.status === 'closed') throw new AppError('reportAlreadyClosed');

    openIncident(context, transaction, {
      id,
      ...partyIds,
      kind: 'chatReport',
      bookingId: null,
      reporterId: caller.id,
      description: [REPORT_REASON_LABELS[reason], comment].filter(Boolean).join(': '),
    });
    transaction.set(getDocumentRef(db, 'chatExcerpts', id), {
      participantIds: [partyIds.ownerId, partyIds.caregiverId],
      messages: [...reportedMessages, ...ownMessages].sort(compareMessages),
    });
  });
};
