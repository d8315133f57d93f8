import { arrayRemove, arrayUnion, setDoc } from 'firebase/firestore';

import { getDocumentRef, runFirestoreRequest } from '../firestore';

export function saveBlock(blockerId: string, blockedId: string, isBlocked: boolean): Promise<void> {
  const blockedIds = isBlocked ? arrayUnion(blockedId) : arrayRemove(blockedId);
  return runFirestoreRequest(() =>
    setDoc(getDocumentRef('blocks', blockerId), { blockedIds }, { merge: true }),
  );
}
