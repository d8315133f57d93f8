import { createCity } from '../../bench/support/city';
import { ADDRESSES } from '../../dev/factories/addresses';
import { createCaregiver, DEFAULT_SERVICES } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { selectFirstSuggestion } from './support/places';
import {
  bookResult,
  expectResults,
  getNoResultsHeading,
  getResultCard,
  getResultCards,
  getStayDays,
  openLocationSheet,
  searchCaregivers,
} from './support/searchSteps';

const LOWER_RATES = {
  ...DEFAULT_SERVICES.rates,
  boarding: { small: 300_00, medium: 350_00, large: 400_00 },
};

/** Mariana lives in Narvarte with no dogs. Diego lives in Roma with two, and charges less. */
async function createTwoCaregivers(server) {
  await createCaregiver(server);
  await createCaregiver(server, {
    name: 'Diego Ramírez',
    home: ADDRESSES.roma,
    services: { dogsAtHome: 2, rates: LOWER_RATES },
  });
}

async function openTwoResults(server, openApp) {
  await createTwoCaregivers(server);
  const page = await openApp(await createOwner(server));
  await searchCaregivers(page, 'boarding', ...getStayDays());
  return page;
}

test('acceptance 4: the "no dogs at home" filter lists only the caregiver without dogs', async ({
  server,
  openApp,
}) => {
  const page = await openTwoResults(server, openApp);
  await expectResults(page, ['Mariana O.', 'Diego R.']);

  await page.getByRole('button', { name: 'Filtros' }).click();
  await page.getByRole('switch', { name: 'Sin perros en casa' }).click();
  await page.getByRole('button', { name: 'Ver 1 cuidador' }).click();

  await expectResults(page, ['Mariana O.']);
});

test('acceptance 5: with location denied, results are sorted from a typed Narvarte address', async ({
  server,
  openApp,
}) => {
  await createTwoCaregivers(server);
  await createCaregiver(server, { name: 'Ximena Vargas', home: ADDRESSES.delValle });
  const owner = await createOwner(server, { home: ADDRESSES.roma });
  const page = await openApp(owner, '/', { permissions: [] });
  await searchCaregivers(page, 'boarding', ...getStayDays());
  await expectResults(page, ['Diego R.', 'Mariana O.', 'Ximena V.']);

  await openLocationSheet(page);
  await page.getByRole('button', { name: 'Usar mi ubicación actual' }).click();
  await expect(page.getByText(/permiso/)).toBeVisible();
  await page.getByRole('textbox').fill('Uxmal 350, Col. Narvarte');
  await selectFirstSuggestion(page);

  await expectResults(page, ['Mariana O.', 'Ximena V.', 'Diego R.']);
});

test('a search survives Back, a reload, and a reload with no connection', async ({
  server,
  openApp,
}) => {
  const page = await openTwoResults(server, openApp);
  await page.getByRole('button', { name: /^Ordenar por/ }).click();
  await page.getByRole('radio', { name: 'Menor precio' }).click();
  const expectedNames = ['Diego R.', 'Mariana O.'];
  await expectResults(page, expectedNames);

  await getResultCard(page, 'Diego R.').click();
  await expect(page).toHaveURL(/\/cuidador\//);
  await page.goBack();
  await expectResults(page, expectedNames);

  await page.reload();
  await expectResults(page, expectedNames);

  await goOffline(page);
  await page.reload();
  await expectResults(page, expectedNames);
  await expect(page.getByText(/Última actualización hace/)).toBeVisible();
});

test('the empty state leads to results in one tap', async ({ server, openApp }) => {
  await createCaregiver(server, { home: ADDRESSES.roma });
  const page = await openApp(await createOwner(server, { home: ADDRESSES.coyoacan }));
  await searchCaregivers(page, 'boarding', ...getStayDays());
  await expect(getNoResultsHeading(page)).toBeVisible();

  await page.getByRole('button', { name: 'Hay 1 a 10 km' }).click();

  await expectResults(page, ['Mariana O.']);
});

test('scrolling loads the remaining pages', async ({ server, openApp }) => {
  await createCity(server.context, 150);
  const page = await openApp(await createOwner(server));
  await searchCaregivers(page, 'boarding', ...getStayDays());
  const showMoreButton = page.getByRole('button', { name: 'Ver más' });
  await expect(showMoreButton).toBeAttached();

  await getResultCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await showMoreButton.count()).toBe(0);
  }).toPass({ timeout: 30_000 });
});

test('a pin opens its card, and the search follows a pan of the map', async ({
  server,
  openApp,
}) => {
  const page = await openTwoResults(server, openApp);
  await page.getByRole('tab', { name: 'Mapa' }).click();

  await page.getByRole('button', { name: 'Ver en el mapa a Diego R., $990' }).click();
  await expect(getResultCard(page, 'Diego R.')).toContainText('3.1 km');

  await page.mouse.move(60, 280);
  await page.mouse.down();
  await page.mouse.move(80, 380, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Buscar en esta zona' }).click();

  await expect(page.getByRole('button', { name: /^Cambiar ubicación/ })).not.toContainText('Uxmal');
  await expect(getResultCard(page, 'Diego R.')).not.toContainText('3.1 km');
});

test('the comparison marks the best values, survives a reload, and leads to a request', async ({
  server,
  openApp,
}) => {
  const page = await openTwoResults(server, openApp);

  await page.getByRole('checkbox', { name: 'Comparar a Mariana O.' }).click();
  await page.getByRole('checkbox', { name: 'Comparar a Diego R.' }).click();
  await page.getByRole('button', { name: 'Comparar (2)' }).click();
  await expect(page.getByLabel(/^Total.*Diego R\.: \$990, mejor opción$/)).toBeVisible();

  await page.reload();
  await expect(page.getByLabel(/^Total.*Mariana O\.: \$1,320$/)).toBeVisible();
  await expect(page.getByLabel(/^Distancia, Mariana O\..*mejor opción$/)).toBeVisible();

  await bookResult(page, 'Diego R.');
  await expect(page.getByText('$990.00 MXN').first()).toBeVisible();
});

test('a favorite saved in the results shows on Inicio', async ({ server, openApp }) => {
  const page = await openTwoResults(server, openApp);

  await page.getByRole('button', { name: 'Guardar a Diego R. en favoritos' }).click();
  await page.getByRole('tab', { name: 'Inicio' }).click();

  await expect(page.getByRole('heading', { name: 'Tus favoritos' })).toBeVisible();
  // One on the nearby carousel, and one on the favorites carousel.
  await expect(page.getByRole('button', { name: 'Quitar a Diego R. de favoritos' })).toHaveCount(2);
});
