import { createOperator } from '../../dev/factories/users';
import { addDog, openMyDogs, signUp } from './support/accountSteps';
import { acceptRequest, confirmRequest, payBooking } from './support/bookingSteps';
import { approveCaregiver, completeOnboarding } from './support/caregiverSteps';
import { expect, test } from './support/fixtures';
import { getResultCard, getStayDays, searchCaregivers } from './support/searchSteps';

test('a new caregiver and a new owner go from sign-up to a paid booking', async ({
  server,
  openApp,
}) => {
  test.slow();
  const caregiverPage = await openApp(null);
  await signUp(caregiverPage, {
    role: 'caregiver',
    email: 'renata@example.com',
    name: 'Renata Silva',
    address: 'Petén 120, Narvarte',
  });
  await completeOnboarding(caregiverPage);
  await caregiverPage.getByRole('button', { name: 'Volver' }).click();
  await approveCaregiver(await openApp(await createOperator(server)), 'Renata Silva');

  const ownerPage = await openApp(null);
  await signUp(ownerPage, { email: 'hugo@example.com', name: 'Hugo Marín' });
  await openMyDogs(ownerPage);
  await addDog(ownerPage, 'Taco', 'Chico');
  await ownerPage.getByRole('button', { name: 'Volver' }).click();
  await ownerPage.getByRole('tab', { name: 'Inicio' }).click();
  await searchCaregivers(ownerPage, 'boarding', ...getStayDays(3));
  await getResultCard(ownerPage, 'Renata S.').click();
  await ownerPage.getByRole('button', { name: 'Solicitar reserva' }).click();
  const bookingId = await confirmRequest(ownerPage);

  await acceptRequest(caregiverPage);
  await payBooking(ownerPage);

  await expect(ownerPage.getByText(/Petén 120/)).toBeVisible();
  const booking = await server.context.db.doc(`bookings/${bookingId}`).get();
  expect(booking.data()).toMatchObject({ status: 'paid', totalCents: 1320_00 });
});
