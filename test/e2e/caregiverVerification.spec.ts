import path from 'node:path';

import { ADDRESSES } from '../../dev/factories/addresses';
import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver, getDefaultOperator } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { readDocument } from '../../functions/src/core/firestore';
import { updateCaregiverUser } from '../support/caregiverUser';
import {
  approveCaregiver,
  completeIdentityStep,
  getVisibleText,
  openSubmission,
} from './support/caregiverSteps';
import { expect, test } from './support/fixtures';
import {
  getNoResultsHeading,
  getResultCard,
  getStayDays,
  searchCaregivers,
} from './support/searchSteps';

test('acceptance 2: a pending caregiver is absent from search until approved', async ({
  server,
  openApp,
}) => {
  await createCaregiver(server, { verification: 'pending' });
  const ownerPage = await openApp(await createOwner(server));
  await searchCaregivers(ownerPage, 'boarding', ...getStayDays());
  await expect(getNoResultsHeading(ownerPage)).toBeVisible();

  await approveCaregiver(await openApp(await getDefaultOperator(server)), 'Mariana Ortega');

  await ownerPage.reload();
  const card = getResultCard(ownerPage, 'Mariana O.');
  await expect(card).toContainText('Verificado');
  await card.click();
  await expect(getVisibleText(ownerPage, 'Identidad verificada')).toBeVisible();
});

test('a link to an unapproved caregiver offers no profile and no booking', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createOwner(server));

  for (const verification of ['none', 'pending', 'rejected'] as const) {
    const caregiver = await createCaregiver(server, { verification });
    await page.goto(`/cuidador/${caregiver.id}`);

    await expect(getVisibleText(page, /Este perfil no está disponible/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Solicitar reserva' })).toBeHidden();
  }
});

test('a rejected caregiver reads the reason, retakes the photos and resubmits', async ({
  server,
  openApp,
}) => {
  const caregiver = await createCaregiver(server, { verification: 'pending' });
  const operatorPage = await openApp(await getDefaultOperator(server));
  await openSubmission(operatorPage, 'Mariana Ortega');
  await operatorPage.getByRole('button', { name: 'Rechazar' }).click();
  await operatorPage.getByRole('radio', { name: 'Identificación ilegible' }).click();
  await operatorPage.getByRole('button', { name: 'Enviar rechazo' }).click();
  await expect(operatorPage.getByRole('heading', { name: 'Nada por revisar' })).toBeVisible();

  const page = await openApp(caregiver, '/alta');
  await expect(getVisibleText(page, 'No se alcanza a leer tu identificación')).toBeVisible();
  await completeIdentityStep(page);
  await page.getByRole('button', { name: 'Enviar de nuevo' }).click();

  await expect(getVisibleText(page, 'Solicitud en revisión')).toBeVisible();
  await expect(operatorPage.getByRole('button', { name: 'Mariana Ortega' })).toBeVisible();
});

test('retaking the ID removes the file that it replaces', async ({ server, openApp }) => {
  const caregiver = await createCaregiver(server, { verification: 'rejected' });
  const { idPhotoUrl, selfieUrl } = await readDocument(
    server.context.db,
    'verifications',
    caregiver.id,
  );
  const page = await openApp(caregiver, '/alta');
  const removedFileNames = [];
  page.on('request', (request) => {
    if (request.method() === 'DELETE') removedFileNames.push(path.basename(request.url()));
  });

  await completeIdentityStep(page);

  await expect
    .poll(() => removedFileNames)
    .toEqual([path.basename(idPhotoUrl), path.basename(selfieUrl)]);
});

test('an operator must reopen a submission that changes while it is on screen', async ({
  server,
  openApp,
}) => {
  const caregiver = await createCaregiver(server, { verification: 'pending' });
  const page = await openApp(
    await getDefaultOperator(server),
    `/admin/verificacion/${caregiver.id}`,
  );
  await expect(getVisibleText(page, ADDRESSES.narvarte.text)).toBeVisible();

  await updateCaregiverUser(caregiver, { home: ADDRESSES.roma });

  await expect(page.getByRole('button', { name: 'Aprobar' })).toBeHidden();
  await page.getByRole('button', { name: 'Ver la nueva versión' }).click();
  await expect(getVisibleText(page, ADDRESSES.roma.text)).toBeVisible();
});

test('after a move, the profile offers walks only and shows no exact address', async ({
  server,
  openApp,
}) => {
  const caregiver = await createCaregiver(server);
  await updateCaregiverUser(caregiver, { home: ADDRESSES.roma });

  const page = await openApp(await createOwner(server), `/cuidador/${caregiver.id}`);

  await expect(getVisibleText(page, 'Los paseos empiezan en tu casa.')).toBeVisible();
  await expect(getVisibleText(page, /por noche|por hora|sin jaulas|Colima 220|8765/)).toHaveCount(
    0,
  );
});

test('suspending a caregiver lists their open bookings and hides their profile', async ({
  server,
  openApp,
}) => {
  const caregiver = await createCaregiver(server);
  const owner = await createOwner(server);
  await createBooking(server, { owner, caregiver, status: 'paid' });
  const page = await openApp(await getDefaultOperator(server), '/admin');

  await page.getByRole('radio', { name: 'Cuidadores' }).click();
  await page.getByRole('textbox', { name: 'Buscar cuidador' }).fill('mariana');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Mariana Ortega' }).click();
  await page.getByRole('button', { name: 'Suspender' }).click();
  await page.getByRole('textbox', { name: 'Motivo' }).fill('Reporte de jaula');
  await page.getByRole('button', { name: 'Confirmar suspensión' }).click();

  await expect(page.getByText('La suspensión no cancela estas reservas')).toBeVisible();
  await expect(page.getByRole('button', { name: /Hospedaje/ })).toBeVisible();
  const ownerPage = await openApp(owner, `/cuidador/${caregiver.id}`);
  await expect(getVisibleText(ownerPage, /Este perfil no está disponible/)).toBeVisible();
});
