/** Written by the blocker, under `firestore.rules`. */
export interface Block {
  blockerId: string;
  blockedId: string;
  /** Both ids, so that one query finds a user's blocks in either direction. */
  userIds: string[];
}

export function buildBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

export function buildBlock(blockerId: string, blockedId: string): Block {
  return { blockerId, blockedId, userIds: [blockerId, blockedId] };
}
