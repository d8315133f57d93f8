import type { Firestore } from 'firebase-admin/firestore';

/** Where a stand-in keeps its state: memory in tests, Firestore across emulator processes. */
export interface RecordStore<Value> {
  get(key: string): Promise<Value | undefined>;
  set(key: string, value: Value): Promise<void>;
  /** Lists values, newest first. */
  list(): Promise<Value[]>;
}

const MAX_LISTED_RECORDS = 100;

export function createMemoryRecordStore<Value>(): RecordStore<Value> {
  const records = new Map<string, Value>();
  return {
    get: async (key) => records.get(key),
    set: async (key, value) => void records.set(key, value),
    list: async () => [...records.values()].reverse(),
  };
}

export function createFirestoreRecordStore<Value>(
  db: Firestore,
  collectionName: string,
): RecordStore<Value> {
  const collection = db.collection(collectionName);
  return {
    get: async (key) => (await collection.doc(key).get()).get('value'),
    set: async (key, value) =>
      void (await collection.doc(key).set({ value, storedAt: Date.now() })),
    async list() {
      const { docs } = await collection.orderBy('storedAt', 'desc').limit(MAX_LISTED_RECORDS).get();
      return docs.map((document) => document.get('value'));
    },
  };
}
