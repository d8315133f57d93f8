import { expect, test } from 'vitest';

import { seedCity } from '../../dev/seed/seedCity';
import { getTestStack } from '../../dev/tools/stack';
import { createTestServer } from '../support/server';

test('the seed creates 60 caregivers through the product’s actions', async () => {
  const { projectId, db, clock } = createTestServer();

  await seedCity({ ...getTestStack(), projectId }, clock.now());

  expect((await db.collection('caregiverProfiles').count().get()).data().count).toBe(60);
}, 600_000);
