import { decodeChunk, encodeChunk } from '../../../domain/tracking/chunks';
import { POINT_RETENTION_MS } from '../../../domain/tracking/trail';
import type { ServerContext } from '../core/context';
import { getCollection, readDocument, runTransaction, sweepQuery } from '../core/firestore';
import type { Sweep } from '../core/handlers';

/** Holds the points of one chunk in memory at a time. */
export function deleteExpiredPoints({ db, clock }: ServerContext): Promise<void> {
  const cutoff = clock.now() - POINT_RETENTION_MS;
  const expiredChunks = getCollection(db, 'locationPoints')
    .where('firstRecordedAt', '<', cutoff)
    .orderBy('firstRecordedAt')
    .select('firstRecordedAt');

  return sweepQuery(expiredChunks, (_fields, chunkRef) =>
    // A stay longer than the retention period may be appending to this chunk.
    runTransaction(db, async (transaction) => {
      const chunk = await readDocument(db, 'locationPoints', chunkRef.id, transaction);
      if (!chunk) return;

      const keptPoints = decodeChunk(chunk).filter((point) => point.recordedAt >= cutoff);
      if (keptPoints.length === 0) transaction.delete(chunkRef);
      else transaction.set(chunkRef, encodeChunk(chunk, keptPoints));
    }),
  );
}

export const trackingSweeps: Record<string, Sweep> = { deleteExpiredPoints };
