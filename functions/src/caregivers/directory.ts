import type { Firestore } from 'firebase-admin/firestore';

import { parsePhone } from '../../../domain/phone';
import { foldText } from '../../../domain/text';
import type { Verification } from '../../../domain/verification';
import { getCollection, readDocument, readQuery } from '../core/firestore';
import type { Handler } from '../core/handlers';

const MAX_MATCHES = 20;
// Sorts after every letter, so it closes a prefix range.
const PREFIX_RANGE_END = '\uf8ff';

type Candidate = Pick<Verification, 'userId' | 'fullName'>;

async function findByPhone(db: Firestore, phone: string): Promise<Candidate[]> {
  const users = await readQuery(
    getCollection(db, 'users')
      .where('phone', '==', phone)
      .limit(MAX_MATCHES + 1),
  );
  return users.map((user) => ({ userId: user.id, fullName: user.name }));
}

function findByNamePrefix(db: Firestore, prefix: string): Promise<Candidate[]> {
  return readQuery(
    getCollection(db, 'verifications')
      .orderBy('searchName')
      .startAt(prefix)
      .endAt(prefix + PREFIX_RANGE_END)
      .limit(MAX_MATCHES + 1),
  );
}

export const findCaregivers: Handler<'admin.findCaregivers'> = async ({ db }, { query }) => {
  const phone = parsePhone(query);
  const candidates = await (phone ? findByPhone(db, phone) : findByNamePrefix(db, foldText(query)));

  const matches = await Promise.all(
    candidates.slice(0, MAX_MATCHES).map(async ({ userId, fullName }) => {
      const profile = await readDocument(db, 'caregiverProfiles', userId);
      return profile && { fullName, profile };
    }),
  );
  return {
    matches: matches.filter((match) => match !== null),
    hasMore: candidates.length > MAX_MATCHES,
  };
};
