import * as z from 'zod';

import type { SendRefusal } from '../chat/contact';
import { REPORT_REASONS } from '../chat/report';
import { parseThreadId } from '../chat/thread';
import { idSchema, instantSchema, noteSchema } from '../fields';
import type { ActionDefinitions } from './action';

export type ChatErrorCode =
  | SendRefusal
  | 'selfMessage'
  | 'ownerMustWriteFirst'
  | 'tooManyNewThreads'
  | 'nothingToReport'
  | 'reportAlreadyClosed'
  | 'queuedPhotoMissing';

const threadIdSchema = z.string().refine((threadId) => parseThreadId(threadId) !== null);

export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS), comment: noteSchema });

export const chatActions = {
  /**
   * Called when rules deny a message. It finds the message if only the acknowledgement was lost,
   * opens the thread if there is none, and otherwise refuses with the cause.
   */
  'chat.prepareMessage': {
    access: 'user',
    input: z.object({ threadId: threadIdSchema, messageId: idSchema }),
    output: z.custom<{ isDelivered: boolean }>(),
  },
  /** Marks as read the messages that the caller received up to `lastSentAt`. */
  'chat.markRead': {
    access: 'user',
    input: z.object({ threadId: threadIdSchema, lastSentAt: instantSchema }),
    output: z.void(),
  },
  'chat.reportThread': {
    access: 'user',
    input: reportSchema.extend({ threadId: threadIdSchema }),
    output: z.void(),
  },
} as const satisfies ActionDefinitions;
