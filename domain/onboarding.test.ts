import { expect, test } from 'vitest';

import { buildCaregiverDocuments } from '../test/support/caregiverDocuments';
import { buildChecklist, getSearchVisibility } from './onboarding';

const TODAY = '2030-03-04';
const MOVED = { profile: { home: null }, verification: { status: 'pending' } };

test.each([
  ['new', {}, 'hidden', ['identityMissing', 'servicesMissing', 'notSubmitted']],
  ['draft', {}, 'hidden', ['notSubmitted']],
  ['draft', { verification: { pledgedAt: null } }, 'hidden', ['notSubmitted', 'pledgeMissing']],
  ['pending', {}, 'hidden', ['identityPending']],
  ['rejected', {}, 'hidden', ['identityRejected']],
  ['approved', {}, 'visible', []],
  ['approved', { verification: { status: 'rejected' } }, 'visible', []],
  ['approved', { profile: { suspended: true } }, 'hidden', ['suspended']],
  ['approved', MOVED, 'walksOnly', ['homePending']],
  [
    'approved',
    { ...MOVED, profile: { home: null, offersWalks: false } },
    'hidden',
    ['homePending'],
  ],
  ['approved', { ...MOVED, verification: { status: 'rejected' } }, 'walksOnly', ['homeRejected']],
  ['approved', { availability: { days: { '2030-03-03': true } } }, 'walksOnly', ['datesMissing']],
  ['approved', { profile: { home: null, offersBoarding: false }, availability: {} }, 'visible', []],
])('a %s caregiver with %j is %s because of %j', (stage, overrides, level, blockers) => {
  const documents = buildCaregiverDocuments(stage, {
    availability: { days: { [TODAY]: true } },
    ...overrides,
  });
  expect(getSearchVisibility(documents, TODAY)).toEqual({ level, blockers });
});

test('makes home, pledge and calendar optional for a walker', () => {
  const walker = buildCaregiverDocuments('new', { profile: { offersWalks: true } });
  expect(buildChecklist(walker, TODAY)).toEqual([
    { step: 'about', status: 'incomplete' },
    { step: 'identity', status: 'incomplete' },
    { step: 'home', status: 'optional' },
    { step: 'pledge', status: 'optional' },
    { step: 'services', status: 'complete' },
    { step: 'calendar', status: 'optional' },
  ]);
});
