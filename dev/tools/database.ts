import { LOOPBACK_HOST } from '../environment';
import type { Stack } from './stack';

/** Deletes every Firestore document. Returns false if a transaction still holds a lock. */
export async function clearDatabase({ projectId, ports }: Stack): Promise<boolean> {
  const url = `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  return (await fetch(url, { method: 'DELETE' })).ok;
}
