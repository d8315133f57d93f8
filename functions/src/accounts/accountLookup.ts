import type { Firestore } from 'firebase-admin/firestore';

import type { Account } from '../../../domain/user';
import { getCollection, readQuery } from '../core/firestore';

/** `address` must come from `parseSignInAddress`. */
export async function findAccountByAddress(
  db: Firestore,
  address: string,
): Promise<Account | null> {
  const query = getCollection(db, 'accounts').where('address', '==', address).limit(1);
  const [account] = await readQuery(query);
  return account ?? null;
}
