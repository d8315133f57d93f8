import type { Firestore } from 'firebase-admin/firestore';

import { clearDatabase } from '../tools/database';
import type { Stack } from '../tools/stack';
import { seedCity } from './seedCity';

/** Seeds the database unless an earlier seed ran to its end. Returns whether it did. */
export async function ensureSeeded(stack: Stack, db: Firestore): Promise<boolean> {
  const markerRef = db.doc('devSeed/complete');
  if ((await markerRef.get()).exists) return false;

  console.log('Seeding the city…');
  await clearDatabase(stack);
  await seedCity(stack, Date.now());
  await markerRef.set({ completedAt: Date.now() });
  return true;
}
