import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { expect, test } from './support/fixtures';

const MAX_TAB_PRESSES = 120;

/** Reaches the button with the Tab key and activates it with Enter. */
async function pressButtonByKeyboard(page, name) {
  const button = page.getByRole('button', { name });
  await expect(button).toBeEnabled();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await button.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(button).toBeFocused();
  await page.keyboard.press('Enter');
}

test('an owner requests and pays with the keyboard alone', async ({ server, openApp }) => {
  const [owner, caregiver] = await Promise.all([createOwner(server), createCaregiver(server)]);
  const page = await openApp(owner, `/cuidador/${caregiver.id}`);

  for (const name of [
    'Solicitar reserva',
    'Mes siguiente',
    / 2 de /,
    / 4 de /,
    'Confirmar solicitud',
  ]) {
    await pressButtonByKeyboard(page, name);
  }
  await expect(page.getByRole('heading', { name: 'Solicitud enviada' })).toBeVisible();
  const [bookingRef] = await server.context.db.collection('bookings').listDocuments();
  await caregiver.call('bookings.accept', { bookingId: bookingRef.id });
  await pressButtonByKeyboard(page, 'Pagar $880.00 MXN');
  await pressButtonByKeyboard(page, 'Aprobar pago');

  await expect(page.getByText('Pagaste la reserva')).toBeVisible();
});
