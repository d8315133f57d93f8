import type { Block } from './block';
import type { Thread } from './thread';

export interface ChatCollections {
  threads: Thread;
  blocks: Block;
}
