import { randomUUID } from 'node:crypto';

import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver, DEFAULT_SERVICES } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { expect, test } from '../e2e/support/fixtures';
import { getResultCard, getStayDays, searchCaregivers } from '../e2e/support/searchSteps';
import { captureScreen } from './capture';
import { captureFailedState, captureOfflineState } from './faultStates';

const REVIEW = { stars: 5, comment: 'Nos mandó fotos todos los días y Canela volvió feliz.' };

test("a host's profile", async ({ server, openApp }) => {
  const caregiver = await createCaregiver(server);
  const owner = await createOwner(server);
  const booking = await createBooking(server, { owner, caregiver, status: 'completed' });
  await owner.call('bookings.submitReview', { bookingId: booking.id, ...REVIEW });
  const page = await openApp(owner);
  await searchCaregivers(page, 'boarding', ...getStayDays());
  await getResultCard(page, 'Mariana O.').click();
  await expect(page.getByText(REVIEW.comment)).toBeVisible();
  await captureScreen(page, 'caregiver-profile', { isCore: true });
  await page.getByText('Verás la dirección exacta').scrollIntoViewIfNeeded();
  await captureScreen(page, 'caregiver-profile-end');

  await page.getByRole('button', { name: 'Foto del hogar 1 de 3' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'caregiver-profile-photo');
  await page.keyboard.press('Escape');

  await captureOfflineState(page, 'caregiver-profile');
  await captureFailedState(page, 'caregiver-profile');
});

test("a walker's profile with no reviews, and an unknown one", async ({ server, openApp }) => {
  const rates = { ...DEFAULT_SERVICES.rates, boarding: null, daycare: null };
  const walker = await createCaregiver(server, { homeFacts: null, services: { rates } });
  const page = await openApp(await createOwner(server), `/cuidador/${walker.id}`);
  await expect(page.getByText('Aún no tiene reseñas')).toBeVisible();
  await captureScreen(page, 'caregiver-profile-empty');

  await page.goto(`/cuidador/${randomUUID()}`);
  await expect(page.getByText('Este perfil no está disponible')).toBeVisible();
  await captureScreen(page, 'caregiver-profile-unknown');
});
