import type { Page } from '@playwright/test';

import { ADDRESSES } from '../../dev/factories/addresses';
import { createOwner } from '../../dev/factories/users';
import { readDocument } from '../../functions/src/core/firestore';
import { expect, test } from './support/fixtures';
import { fillAddress, selectFirstSuggestion } from './support/places';
import { openLocationSheet } from './support/searchSteps';

const HOME_FIELD_LABEL = 'Dirección de tu casa';
const MAP_CHUNK_PATTERN = /LeafletMap.*\.js$/;

async function openSavedPin(page: Page) {
  await page.getByRole('button', { name: `${HOME_FIELD_LABEL}:` }).click();
}

function getLocationButton(page: Page) {
  return page.getByRole('button', { name: /^Cambiar ubicación/ });
}

test('a typed address is saved with its street and number', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const page = await openApp(owner, '/perfil/editar');
  await fillAddress(page, HOME_FIELD_LABEL, 'Londres 200 int. 4, col. del carmen, coyoacan');
  await page.getByRole('button', { name: 'Guardar' }).click();

  await expect
    .poll(() => readDocument(server.context.db, 'users', owner.id))
    .toMatchObject({
      homeAddress: 'Londres 200 int. 4, col. del carmen, coyoacan',
      borough: '09003',
      neighborhood: 'Del Carmen',
    });
});

test('the arrow keys move the pin of an address', async ({ openApp, server }) => {
  const owner = await createOwner(server);
  const page = await openApp(owner, '/perfil/editar');
  await openSavedPin(page);
  await expect(page.getByRole('radio', { name: 'Benito Juárez' })).toBeChecked();

  const locateRequest = page.waitForRequest(/\/places$/);
  await page.locator('.leaflet-container').press('ArrowUp');
  await locateRequest;
  await page.getByRole('button', { name: 'Confirmar dirección' }).click();
  await page.getByRole('button', { name: 'Guardar' }).click();

  await expect
    .poll(async () => (await readDocument(server.context.db, 'users', owner.id)).homeLat)
    .toBeGreaterThan(ADDRESSES.narvarte.lat);
});

test('the map can be retried after its download failed', async ({ openApp, server }) => {
  const page = await openApp(await createOwner(server), '/perfil/editar');
  await page.route(MAP_CHUNK_PATTERN, (route) => route.abort());
  await openSavedPin(page);
  await expect(page.getByText('No pudimos cargar el mapa')).toBeVisible();

  await page.unroute(MAP_CHUNK_PATTERN);
  await page.getByRole('button', { name: 'Reintentar' }).click();
  await expect(page.getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
});

test('the current position becomes the search location', async ({ openApp, server }) => {
  const page = await openApp(await createOwner(server), '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: ADDRESSES.roma.lat, longitude: ADDRESSES.roma.lng },
  });
  await openLocationSheet(page);
  await page.getByRole('button', { name: 'Usar mi ubicación actual' }).click();

  await expect(getLocationButton(page)).toContainText('Roma Norte');
});

test('a typed place is offered again after a reload', async ({ openApp, server }) => {
  const page = await openApp(await createOwner(server));
  await openLocationSheet(page);
  await page.getByRole('textbox').fill('satelite');
  await selectFirstSuggestion(page);
  await expect(getLocationButton(page)).toContainText('Ciudad Satélite');

  await page.reload();
  await openLocationSheet(page);
  await expect(page.getByRole('button', { name: 'Ciudad Satélite. Naucalpan' })).toBeVisible();
});
