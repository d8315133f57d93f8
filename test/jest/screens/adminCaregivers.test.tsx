import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CaregiverDirectory } from '../../../src/components/caregiver-admin/CaregiverDirectory';
import { VerificationQueue } from '../../../src/components/caregiver-admin/VerificationQueue';
import { AdminCaregiverScreen } from '../../../src/screens/admin-caregiver/containers/AdminCaregiverScreen';
import { AdminVerificationScreen } from '../../../src/screens/admin-caregiver/containers/AdminVerificationScreen';
import { HOME_FACTS, SUBMITTED_AT } from '../../support/caregiverDocuments';
import { backend } from '../backend';
import { TEST_CAREGIVER_USER } from '../builders';
import { renderInApp } from '../render';
import { serveCaregiver } from './caregiverBackend';

const caregiverId = TEST_CAREGIVER_USER.id;
const route = { params: { caregiverId } };

function serveCaregiverRecord(stage, overrides = {}) {
  backend.documents[`users/${caregiverId}`] = TEST_CAREGIVER_USER;
  serveCaregiver(stage, overrides);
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

test('an approval names the version on screen', async () => {
  const approve = jest.fn(() => new Promise(() => {}));
  backend.actions['admin.approveVerification'] = approve;
  serveCaregiverRecord('pending');
  await renderInApp(<AdminVerificationScreen route={route} />);

  fireEvent.press(await screen.findByText('Aprobar'));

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
