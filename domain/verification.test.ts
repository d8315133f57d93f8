import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  buildCaregiverDocuments,
  HOME_FACTS,
  SUBMITTED_AT,
} from '../test/support/caregiverDocuments';
import { AppError } from './errors';
import {
  approveVerification,
  editVerification,
  moveHome,
  rejectVerification,
  submitVerification,
  withdrawHome,
} from './verification';

const NOW = SUBMITTED_AT + 1000;
const NEW_PHOTOS = { homePhotoUrls: ['a', 'b', 'c'] };

describe('before the first approval', () => {
  test('refuses a submission without ID and selfie', () => {
    expect(() => submitVerification(buildCaregiverDocuments('new'), NOW)).toThrow(
      'identityPhotosMissing',
    );
  });

  test.each(['draft', 'rejected'])('does not queue an edit of a %s profile', (stage) => {
    const state = buildCaregiverDocuments(stage);
    expect(editVerification(state, NEW_PHOTOS, NOW).verification).toEqual({
      ...state.verification,
      ...NEW_PHOTOS,
    });
  });

  test('keeps the queue position when a submission is repeated', () => {
    const { verification } = submitVerification(buildCaregiverDocuments('pending'), NOW);
    expect(verification.submittedAt).toBe(SUBMITTED_AT);
  });

  test('clears the rejection on resubmission', () => {
    expect(submitVerification(buildCaregiverDocuments('rejected'), NOW)).toMatchObject({
      profile: { verification: 'pending' },
      verification: { status: 'pending', rejectReason: null, submittedAt: NOW },
    });
  });

  test('refuses to approve a version that was edited in the same millisecond', () => {
    const edited = editVerification(buildCaregiverDocuments('pending'), NEW_PHOTOS, SUBMITTED_AT);
    expect(() => approveVerification(edited, SUBMITTED_AT, NOW)).toThrow('submissionChanged');
  });

  test('refuses to approve a rejected submission', () => {
    const rejected = buildCaregiverDocuments('rejected');
    expect(() => approveVerification(rejected, SUBMITTED_AT, NOW)).toThrow('submissionDecided');
  });

  test('approves only the identity if the pledge is unsigned', () => {
    const pending = buildCaregiverDocuments('pending', { verification: { pledgedAt: null } });
    expect(approveVerification(pending, SUBMITTED_AT, NOW).profile).toMatchObject({
      verification: 'approved',
      verifiedAt: NOW,
      home: null,
    });
  });
});

describe('after an approval', () => {
  const approved = buildCaregiverDocuments('approved');
  const edited = editVerification(approved, NEW_PHOTOS, NOW);

  test('queues new photos and keeps the approved ones public', () => {
    expect(edited.verification.status).toBe('pending');
    expect(edited.profile).toEqual(approved.profile);
  });

  test('queues a changed fact', () => {
    const edit = { homeFacts: { ...HOME_FACTS, hasChildren: true } };
    expect(editVerification(approved, edit, NOW).verification.status).toBe('pending');
  });

  test('keeps the identity and the home when a change is rejected', () => {
    expect(rejectVerification(edited, NOW, 'Oscuras').profile).toEqual(approved.profile);
  });

  test('dates an approved change without changing the date of the identity check', () => {
    expect(approveVerification(edited, NOW, NOW).profile).toMatchObject({
      verifiedAt: SUBMITTED_AT,
      home: { photoUrls: NEW_PHOTOS.homePhotoUrls, reviewedAt: NOW },
    });
  });

  test('leaves the queue when the approved home is restored', () => {
    const { homePhotoUrls } = approved.verification;
    expect(editVerification(edited, { homePhotoUrls }, NOW).verification.status).toBe('approved');
  });

  test('remembers the approved address through a second move', () => {
    const { verification } = moveHome(moveHome(approved, 'Uxmal 350', NOW), 'Colima 220', NOW);
    expect(verification.previousHome.address).toBe('Uxmal 350');
  });

  test('does not queue the move of a walker who has no home profile', () => {
    const walker = buildCaregiverDocuments('approved', {
      profile: { home: null },
      verification: { homeFacts: null },
    });
    expect(moveHome(walker, 'Uxmal 350', NOW).verification.status).toBe('approved');
  });
});

describe('withdrawing a home', () => {
  test('clears the rejection of a caregiver whose identity is approved', () => {
    const moved = moveHome(buildCaregiverDocuments('approved'), 'Uxmal 350', NOW);
    const rejected = rejectVerification(moved, NOW, 'Hay una jaula.');

    expect(withdrawHome(rejected, NOW).verification).toMatchObject({
      status: 'approved',
      rejectReason: null,
    });
  });

  test('does not approve a rejected identity', () => {
    const { profile, verification } = withdrawHome(buildCaregiverDocuments('rejected'), NOW);

    expect([profile.verification, verification.status]).toEqual(['rejected', 'rejected']);
  });

  test('is refused once the home is approved', () => {
    expect(() => withdrawHome(buildCaregiverDocuments('approved'), NOW)).toThrow(
      'homeAlreadyApproved',
    );
  });
});

test('publishes only a home that the operator opened, at the address that they saw', () => {
  const stepArbitrary = fc.constantFrom('edit', 'move', 'submit', 'open', 'approve', 'reject');

  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }), (steps) => {
      let state = buildCaregiverDocuments('draft');
      let address = 'initial';
      let opened = { ...state.verification, address };

      for (const [index, step] of steps.entries()) {
        try {
          if (step === 'edit')
            state = editVerification(state, { homePhotoUrls: [`${index}`] }, NOW);
          if (step === 'move') [state, address] = [moveHome(state, address, NOW), `${index}`];
          if (step === 'submit') state = submitVerification(state, NOW);
          if (step === 'open') opened = { ...state.verification, address };
          if (step === 'approve') state = approveVerification(state, opened.submittedAt, index);
          if (step === 'reject') state = rejectVerification(state, opened.submittedAt, 'No');
        } catch (error) {
          expect(error).toBeInstanceOf(AppError);
        }

        if (state.profile.home?.reviewedAt === index) {
          expect(opened).toMatchObject({ address, homePhotoUrls: state.profile.home.photoUrls });
        }
        if (step === 'move') expect(state.profile.home).toBeNull();
      }
    }),
  );
});
