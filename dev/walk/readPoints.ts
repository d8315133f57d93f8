import { decodeChunk } from '../../domain/tracking/chunks';
import { sortPoints, type LocationPoint } from '../../domain/tracking/trail';
import { getCollection, readQuery } from '../../functions/src/core/firestore';
import type { LocalServer } from '../server/localServer';

/** Returns every stored point of a booking, oldest first. */
export async function readPoints(server: LocalServer, bookingId: string): Promise<LocationPoint[]> {
  const chunks = await readQuery(
    getCollection(server.context.db, 'locationPoints').where('bookingId', '==', bookingId),
  );
  return sortPoints(chunks.flatMap(decodeChunk));
}
