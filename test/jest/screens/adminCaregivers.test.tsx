import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CaregiverDirectory } from '../../../src/screens/admin/containers/CaregiverDirectory';
import { VerificationQueue } from '../../../src/screens/admin/containers/VerificationQueue';
import { AdminCaregiverScreen } from '../../../src/screens/admin-caregiver/containers/AdminCaregiverScreen';
import { AdminVerificationScreen } from '../../../src/screens/admin-caregiver/containers/AdminVerificationScreen';
import { HOME_FACTS, SUBMITTED_AT } from '../../support/caregiverDocuments';
import { backend } from '../backend';
import { buildBooking, TEST_CAREGIVER_USER } from '../builders';
import { renderInApp } from '../render';
import { serveCaregiver } from './caregiverBackend';

const caregiverId = TEST_CAREGIVER_USER.id;
const route = { params: { caregiverId } };

function serveCaregiverRecord(stage, overrides = {}) {
  backend.documents[`users/${caregiverId}`] = TEST_CAREGIVER_USER;
  serveCaregiver(stage, overrides);
}

/** Serves 21 documents, the last of which is on the second page. Their ids are `id0` to `id20`. */
function serveTwoPages(collectionName, buildDocument) {
  const documents = Array.from({ length: 21 }, (_, index) =>
    buildDocument(`id${index}`, `Persona ${index}`),
  );
  backend.queries[collectionName] = (queryKey) =>
    queryKey.endsWith('after=id19') ? documents.slice(20) : documents;
}

test('the queue names each submission and its kind', async () => {
  backend.queries.verifications = [serveCaregiver('pending').verification];

  await renderInApp(<VerificationQueue />);

  expect(await screen.findByLabelText(/^Mariana Ortega, Con hogar, Enviada hace/)).toBeTruthy();
});

test('the directory lists suspended caregivers', async () => {
  const { profile } = serveCaregiver('approved', { profile: { suspended: true } });
  backend.queries.caregiverProfiles = [profile];

  await renderInApp(<CaregiverDirectory />);

  expect(await screen.findByLabelText(/^Mariana O., Perfil suspendido/)).toBeTruthy();
});

test('the queue continues on a second page', async () => {
  const { verification } = serveCaregiver('pending');
  serveTwoPages('verifications', (userId, fullName) => ({ ...verification, userId, fullName }));
  await renderInApp(<VerificationQueue />);

  fireEvent.press(await screen.findByLabelText('Página siguiente'));

  expect(await screen.findByText('Persona 20')).toBeTruthy();
});

test('the suspended list continues on a second page', async () => {
  const { profile } = serveCaregiver('approved', { profile: { suspended: true } });
  serveTwoPages('caregiverProfiles', (userId, displayName) => ({
    ...profile,
    userId,
    displayName,
  }));
  await renderInApp(<CaregiverDirectory />);

  fireEvent.press(await screen.findByLabelText('Página siguiente'));

  expect(await screen.findByText('Persona 20')).toBeTruthy();
});

test("a caregiver's open bookings continue on a second page", async () => {
  serveCaregiverRecord('approved');
  serveTwoPages('bookings', (id, displayName) => buildBooking({ id, owner: { displayName } }));
  await renderInApp(<AdminCaregiverScreen route={route} />);

  fireEvent.press(await screen.findByLabelText('Página siguiente'));

  expect(await screen.findByText(/Persona 20$/)).toBeTruthy();
});

test("a caregiver's page shows the approved home, not the one under review", async () => {
  const verification = { status: 'pending', homeFacts: { ...HOME_FACTS, outdoorSpace: 'patio' } };
  serveCaregiverRecord('approved', { verification });

  await renderInApp(<AdminCaregiverScreen route={route} />);

  expect(await screen.findByText('Jardín')).toBeTruthy();
});

test('an approval names the version on screen', async () => {
  const approve = jest.fn(() => new Promise(() => {}));
  backend.actions['admin.approveVerification'] = approve;
  serveCaregiverRecord('pending');
  await renderInApp(<AdminVerificationScreen route={route} />);

  fireEvent.press(await screen.findByText('Aprobar'));
  fireEvent.press(await screen.findByText('Sí, aprobar'));

  await waitFor(() =>
    expect(approve).toHaveBeenCalledWith({ caregiverId, submittedAt: SUBMITTED_AT }),
  );
});

test('a changed home says what changed', async () => {
  const verification = { status: 'pending', homeFacts: { ...HOME_FACTS, outdoorSpace: 'patio' } };
  serveCaregiverRecord('approved', { verification });

  await renderInApp(<AdminVerificationScreen route={route} />);

  expect(await screen.findByText('Espacio exterior: de «Jardín» a «Patio».')).toBeTruthy();
});

test('an operator is offered no decision on their own submission', async () => {
  serveCaregiverRecord('pending');

  await renderInApp(<AdminVerificationScreen route={route} />, { user: TEST_CAREGIVER_USER });

  expect(await screen.findByText(/otra persona del equipo/)).toBeTruthy();
  expect(screen.queryByText('Aprobar')).toBeNull();
});

test('a suspension requires a reason', async () => {
  serveCaregiverRecord('approved');
  await renderInApp(<AdminCaregiverScreen route={route} />);

  fireEvent.press(await screen.findByText('Suspender'));
  fireEvent.press(screen.getByText('Confirmar suspensión'));

  expect(await screen.findByText('Este dato es obligatorio.')).toBeTruthy();
});
