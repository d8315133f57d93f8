import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Account } from '../../../domain/user';
import { getCollection, readQuery } from '../core/firestore';

/** `address` must come from `parseSignInAddress`. */
export async function findAccountByAddress(
  db: Firestore,
  address: string,
  transaction?: Transaction,
): Promise<Account | null> {
  const query = getCollection(db, 'accounts').where('address', '==', address).limit(1);
  const [account] = await readQuery(query, transaction);
  return account ?? null;
}
