/** The users whom one user has blocked. That user writes it, under `firestore.rules`. */
export interface BlockList {
  blockedIds: string[];
}

/** The users who have blocked one user. A trigger derives it, and only the server reads it. */
export interface IncomingBlocks {
  blockerIds: string[];
}

export function hasBlocked(blockList: BlockList | null | undefined, userId: string): boolean {
  return blockList?.blockedIds.includes(userId) ?? false;
}
