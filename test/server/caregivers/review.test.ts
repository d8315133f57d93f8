import { describe, expect, test } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { decideVerification } from '../../../dev/factories/caregivers';
import { uploadIllustration } from '../../../dev/factories/photos';
import { SERVICES } from '../../../domain/schedule';
import { setOperatorRole } from '../../../functions/src/accounts/operatorRole';
import { collectOutcomes, createScenario } from '../../support/bookings';
import { listSearchableServices } from '../../support/caregiverSearch';
import { updateCaregiverUser } from '../../support/caregiverUser';

async function createReviewScenario(verification = 'pending') {
  const scenario = await createScenario({ verification });
  const { server, caregiver } = scenario;
  const stored = await scenario.readDocument('verifications', caregiver.id);

  return {
    ...scenario,
    stored,
    submission: { caregiverId: caregiver.id, submittedAt: stored.submittedAt },

    async replaceIdPhoto({ uploaderId = caregiver.id, directory = 'private' } = {}) {
      const idPhotoUrl = await uploadIllustration(server, uploaderId, {
        kind: 'idCard',
        directory,
      });
      await caregiver.call('caregivers.saveIdentity', { idPhotoUrl, selfieUrl: stored.selfieUrl });
    },

    async addHomePhoto({ directory = 'photos' } = {}) {
      const url = await uploadIllustration(server, caregiver.id, { kind: 'home', directory });
      const photoUrls = [...stored.homePhotoUrls, url];
      await caregiver.call('caregivers.saveHome', { facts: stored.homeFacts, photoUrls });
      return photoUrls;
    },
  };
}

describe('a decision', () => {
  test.each([
    ['ID photo', ({ replaceIdPhoto }) => replaceIdPhoto()],
    ['home photos', ({ addHomePhoto }) => addHomePhoto()],
    ['name', ({ caregiver }) => updateCaregiverUser(caregiver, { name: 'Otra Persona' })],
    ['address', ({ caregiver }) => updateCaregiverUser(caregiver, { home: ADDRESSES.roma })],
  ])(
    'is refused if the %s changed after the operator opened it',
    async (_field, editSubmission) => {
      const scenario = await createReviewScenario();

      await editSubmission(scenario);

      await expect(
        scenario.operator.call('admin.approveVerification', scenario.submission),
      ).rejects.toThrow('submissionChanged');
    },
  );

  test('is accepted after a save that changed nothing', async () => {
    const { caregiver, operator, stored, submission } = await createReviewScenario();

    await caregiver.call('caregivers.saveHome', {
      facts: stored.homeFacts,
      photoUrls: stored.homePhotoUrls,
    });
    await caregiver.call('caregivers.signPledge', {});

    await expect(operator.call('admin.approveVerification', submission)).resolves.toBeUndefined();
  });

  test("is refused on the operator's own profile", async () => {
    const { context, caregiver, submission } = await createReviewScenario();
    await setOperatorRole(context, caregiver.id, true);

    const outcomes = await collectOutcomes([
      caregiver.call('admin.approveVerification', submission),
      caregiver.call('admin.reinstateCaregiver', { ...submission, reason: 'Soy yo' }),
    ]);

    expect(outcomes).toEqual(['selfDecision', 'selfDecision']);
  });

  test.each(['approveVerification', 'rejectVerification', 'suspendCaregiver'])(
    '%s is audited and notified once, even if the call is repeated',
    async (action) => {
      const { operator, caregiver, submission, notifications, readCollection } =
        await createReviewScenario();

      await operator.call(`admin.${action}`, { ...submission, reason: 'Motivo' });
      await operator.call(`admin.${action}`, { ...submission, reason: 'Motivo' });

      const auditLog = await readCollection('auditLog');
      expect(auditLog.filter(({ subjectId }) => subjectId === caregiver.id)).toMatchObject([
        { action, operator: { id: operator.id } },
      ]);
      expect(await notifications.list()).toMatchObject([{ userId: caregiver.id, path: '/alta' }]);
    },
  );
});

test('a rejected caregiver can fix the submission and be approved', async () => {
  const scenario = await createReviewScenario('rejected');

  await scenario.replaceIdPhoto();
  await scenario.caregiver.call('caregivers.submitVerification', {});
  await decideVerification(scenario.server, scenario.operator, scenario.caregiver.id, 'approved');

  expect(await listSearchableServices(scenario)).toEqual(SERVICES);
});

test('a caregiver whose home is rejected can withdraw it and be approved for walks', async () => {
  const scenario = await createReviewScenario('rejected');

  await scenario.caregiver.call('caregivers.withdrawHome', {});
  await scenario.caregiver.call('caregivers.submitVerification', {});
  await decideVerification(scenario.server, scenario.operator, scenario.caregiver.id, 'approved');

  expect(await listSearchableServices(scenario)).toEqual(['walk']);
  expect((await scenario.readDocument('caregiverProfiles', scenario.caregiver.id)).home).toBeNull();
});

test('new home photos are public only after their approval', async () => {
  const { server, owner, caregiver, operator, stored, addHomePhoto } =
    await createReviewScenario('approved');
  async function readPublicPhotoUrls() {
    const { profile } = await owner.call('caregivers.getPublicProfile', {
      caregiverId: caregiver.id,
    });
    return profile.home.photoUrls;
  }

  const newPhotoUrls = await addHomePhoto();
  expect(await readPublicPhotoUrls()).toEqual(stored.homePhotoUrls);

  await decideVerification(server, operator, caregiver.id, 'approved');
  expect(await readPublicPhotoUrls()).toEqual(newPhotoUrls);
});

test('an approved ID cannot be replaced', async () => {
  const { replaceIdPhoto } = await createReviewScenario('approved');

  await expect(replaceIdPhoto()).rejects.toThrow('identityLocked');
});

test("a photo must be the caregiver's own upload, in the directory for its kind", async () => {
  const { owner, replaceIdPhoto, addHomePhoto } = await createReviewScenario();

  const outcomes = await collectOutcomes([
    replaceIdPhoto({ uploaderId: owner.id }),
    replaceIdPhoto({ directory: 'photos' }),
    addHomePhoto({ directory: 'private' }),
  ]);

  expect(new Set(outcomes)).toEqual(new Set(['mediaUrlInvalid']));
});

test('one photo repeated three times is not three home photos', async () => {
  const { caregiver, stored } = await createReviewScenario();
  const photoUrls = Array(3).fill(stored.homePhotoUrls[0]);

  await expect(
    caregiver.call('caregivers.saveHome', { facts: stored.homeFacts, photoUrls }),
  ).rejects.toThrow('invalidInput');
});

test.each([
  [' MARIÁNA  or', ['Mariana Ortega']],
  ['+52 1 55 8765 4321', ['Mariana Ortega']],
  ['Ana López', []],
  ['55 1234 5678', []],
])('the directory query %j finds %j', async (query, expectedNames) => {
  const { operator } = await createReviewScenario();

  const { matches } = await operator.call('admin.findCaregivers', { query });

  expect(matches.map((match) => match.fullName)).toEqual(expectedNames);
});
