import { createOwner } from '../../dev/factories/users';
import { expect, test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import { selectFirstSuggestion } from '../e2e/support/places';
import { openLocationSheet } from '../e2e/support/searchSteps';
import { captureScreen } from './capture';

test('search location', async ({ openApp, server }) => {
  const page = await openApp(await createOwner(server));
  const input = page.getByRole('textbox');
  await openLocationSheet(page);
  await input.fill('del carmen');
  await expect(page.getByText('Colonia · Coyoacán').first()).toBeVisible();
  await captureScreen(page, 'location-suggestions', { isCore: true });

  await selectFirstSuggestion(page);
  await openLocationSheet(page);
  await page.getByRole('button', { name: 'Usar mi ubicación actual' }).click();
  await expect(page.getByText('No tenemos permiso')).toBeVisible();
  await captureScreen(page, 'location-denied');

  await input.fill('Cuernavaca');
  await expect(page.getByText('Aún no llegamos aquí')).toBeVisible();
  await captureScreen(page, 'location-outside');

  await goOffline(page);
  await input.fill('Polanco');
  await expect(page.getByRole('dialog').getByText('Necesitas conexión')).toBeVisible();
  await captureScreen(page, 'location-offline');
});

test('address pin', async ({ openApp, server }) => {
  const page = await openApp(await createOwner(server), '/perfil/editar');
  await page.getByRole('button', { name: 'Dirección de tu casa:' }).click();
  await page.getByRole('button', { name: 'Buscar otra dirección' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Ámsterdam 120, Hipódromo');
  await selectFirstSuggestion(page);
  await expect(page.getByRole('radio', { name: 'Cuauhtémoc' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Acercar el mapa' })).toBeVisible();
  await captureScreen(page, 'address-pin', { isCore: true });
});
