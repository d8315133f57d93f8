import { deleteDoc, setDoc } from 'firebase/firestore';

import { buildBlock, buildBlockId } from '../../../domain/chat/block';
import { getDocumentRef, runFirestoreRequest } from '../firestore';
import { createDocumentSource } from '../listeners';

export function createBlockSource(blockerId: string, blockedId: string) {
  return createDocumentSource('blocks', buildBlockId(blockerId, blockedId));
}

export function saveBlock(blockerId: string, blockedId: string, isBlocked: boolean): Promise<void> {
  const ref = getDocumentRef('blocks', buildBlockId(blockerId, blockedId));
  return runFirestoreRequest(() =>
    isBlocked ? setDoc(ref, buildBlock(blockerId, blockedId)) : deleteDoc(ref),
  );
}
