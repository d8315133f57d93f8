/** Written by the blocker, under `firestore.rules`. */
export interface Block {
  blockerId: string;
  blockedId: string;
  /** Both ids, so that one query finds a user's blocks in either direction. */
  userIds: string[];
}
