import type { BlockList, IncomingBlocks } from './block';
import type { MessageDocument } from './message';
import type { ChatExcerpt } from './report';
import type { Thread, ThreadQuota } from './thread';

export interface ChatCollections {
  threads: Thread;
  threadQuotas: ThreadQuota;
  messages: MessageDocument;
  blocks: BlockList;
  incomingBlocks: IncomingBlocks;
  chatExcerpts: ChatExcerpt;
}
