import { encodeCard } from '../../../domain/search/cardCodec';
import { readCaregiver } from '../caregivers/store';
import type { ServerContext } from '../core/context';
import { getCollection, readPages, runTransaction } from '../core/firestore';
import { writeEncodedCards } from './indexWriter';
import { getLayout, getShardCollection, getShardId, queryCurrentShards } from './shards';

type IndexContext = Pick<ServerContext, 'db' | 'clock'>;

const CAREGIVERS_PER_TRANSACTION = 50;

/** Lists every caregiver, and every id that has a card although its caregiver may be gone. */
async function listIdsByShard({ db }: IndexContext): Promise<string[][]> {
  const caregiverIds = new Set<string>();
  for await (const profiles of readPages(getCollection(db, 'caregiverProfiles').select())) {
    for (const profile of profiles) caregiverIds.add(profile.id);
  }
  for (const shard of (await queryCurrentShards(db).get()).docs) {
    for (const caregiverId of Object.keys(shard.data().cards ?? {})) caregiverIds.add(caregiverId);
  }

  const idsByShardId: Record<string, string[]> = {};
  for (const id of caregiverIds) (idsByShardId[getShardId(id)] ??= []).push(id);
  return Object.values(idsByShardId);
}

function rebuildCards({ db, clock }: IndexContext, caregiverIds: string[]): Promise<void> {
  return runTransaction(db, async (transaction) => {
    const entries = await Promise.all(
      caregiverIds.map(async (caregiverId) => {
        const caregiver = await readCaregiver(db, caregiverId, transaction);
        return [caregiverId, caregiver && encodeCard(caregiver, clock.now())] as const;
      }),
    );
    writeEncodedCards(db, transaction, Object.fromEntries(entries));
  });
}

/**
 * Writes every card of the current layout again from its source documents, and returns how many
 * caregivers it checked. It uses transactions, so it is safe while the service runs.
 */
export async function rebuildSearchIndex(context: IndexContext): Promise<number> {
  const idsByShard = await listIdsByShard(context);
  for (const caregiverIds of idsByShard) {
    for (let offset = 0; offset < caregiverIds.length; offset += CAREGIVERS_PER_TRANSACTION) {
      await rebuildCards(context, caregiverIds.slice(offset, offset + CAREGIVERS_PER_TRANSACTION));
    }
  }
  return idsByShard.flat().length;
}

/** Deletes the shards of every layout but the current one, and returns how many there were. */
export async function deleteOtherLayouts({ db }: IndexContext): Promise<number> {
  const { docs } = await getShardCollection(db).where('layout', '!=', getLayout()).select().get();
  await Promise.all(docs.map((shard) => shard.ref.delete()));
  return docs.length;
}
