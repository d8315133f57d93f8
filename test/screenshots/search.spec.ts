import { ADDRESSES } from '../../dev/factories/addresses';
import { buildSchedule, createBooking, STARTABLE_LEAD_TIME_MS } from '../../dev/factories/bookings';
import { createCaregiver, DEFAULT_SERVICES } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { DAY_MS } from '../../domain/time';
import { expect, test } from '../e2e/support/fixtures';
import {
  getNoResultsHeading,
  getResultCards,
  getStayDays,
  searchCaregivers,
} from '../e2e/support/searchSteps';
import { captureScreen } from './capture';
import { captureFailedState, captureOfflineState } from './faultStates';

const CAREGIVERS = [
  {
    name: 'Mariana Ortega',
    home: { ...ADDRESSES.narvarte, lat: 19.389 },
    rateCents: 400_00,
    review: {
      stars: 5,
      comment: 'Nos mandó fotos todos los días y Canela volvió feliz. Repetimos.',
    },
  },
  {
    name: 'Maximiliano Xicoténcatl',
    home: ADDRESSES.delValle,
    rateCents: 3450_50,
    homeFacts: { type: 'house', outdoorSpace: 'garden', maxHoursAlone: 0, otherPets: 'Un gato' },
    review: { stars: 4, comment: 'Muy puntual.' },
  },
  { name: 'Ximena Vargas', home: ADDRESSES.condesa, rateCents: 350_00, dogsAtHome: 2 },
  { name: 'Diego Ramírez', home: ADDRESSES.roma, rateCents: 480_00, dogsAtHome: 1 },
  { name: 'Lucía Mendoza', home: ADDRESSES.roma, rateCents: 420_00 },
];

async function createCaregivers(server) {
  const caregivers = [];
  for (const [index, options] of CAREGIVERS.entries()) {
    const { rateCents, dogsAtHome = 0, review } = options;
    const boarding = { small: rateCents, medium: rateCents, large: rateCents };
    const services = { dogsAtHome, rates: { ...DEFAULT_SERVICES.rates, boarding } };
    const caregiver = await createCaregiver(server, { ...options, services, variant: index + 1 });
    if (review) {
      const owner = await createOwner(server);
      const booking = await createBooking(server, { owner, caregiver, status: 'completed' });
      await owner.call('bookings.submitReview', { bookingId: booking.id, ...review });
    }
    caregivers.push(caregiver);
  }
  return caregivers;
}

test('Buscar and the comparison', async ({ server, openApp }) => {
  await createCaregivers(server);
  const page = await openApp(await createOwner(server), '/buscar');
  await expect(page.getByText('¿Qué cuidado buscas?')).toBeVisible();
  await captureScreen(page, 'search-start');

  await searchCaregivers(page, 'boarding', ...getStayDays());
  await expect(getResultCards(page).first()).toBeVisible();
  await page.getByRole('button', { name: 'Filtros' }).click();
  await captureScreen(page, 'search-filters', { isCore: true });
  await page.getByRole('button', { name: 'Ver 5 cuidadores' }).click();
  await page.getByRole('button', { name: /^Ordenar por/ }).click();
  await captureScreen(page, 'search-sort');
  await page.getByRole('radio', { name: 'Más cerca' }).click();

  await page.getByRole('tab', { name: 'Mapa' }).click();
  await page.getByRole('button', { name: /^Ver en el mapa .* y 1 más/ }).click();
  await captureScreen(page, 'search-map', { isCore: true });
  await page.getByRole('tab', { name: 'Lista' }).click();

  await page.getByRole('checkbox', { name: 'Comparar a Mariana O.' }).click();
  await page.getByRole('checkbox', { name: 'Comparar a Ximena V.' }).click();
  await captureScreen(page, 'search-results', { isCore: true });

  await page.getByRole('checkbox', { name: 'Comparar a Maximiliano X.' }).click();
  await page.getByRole('button', { name: 'Comparar (3)' }).click();
  await expect(page.getByText('Reservas completadas')).toBeVisible();
  await captureScreen(page, 'compare', { isCore: true });
  await captureOfflineState(page, 'compare');
  await captureFailedState(page, 'compare');

  await page.goto('/comparar/unknown');
  await expect(page.getByText('No hay nada que comparar')).toBeVisible();
  await captureScreen(page, 'compare-empty');
});

test('Buscar when empty, failed and offline', async ({ server, openApp }) => {
  await createCaregiver(server, { home: ADDRESSES.roma });
  await createCaregiver(server, { home: ADDRESSES.delValle, services: { dogsAtHome: 1 } });
  const owner = await createOwner(server, { home: ADDRESSES.coyoacan, dogs: [] });
  const page = await openApp(owner, '/buscar');

  await searchCaregivers(page, 'daycare', getStayDays()[0]);
  await page.getByRole('checkbox', { name: 'Sin perros en casa' }).click();
  await expect(getNoResultsHeading(page)).toBeVisible();
  await captureScreen(page, 'search-empty');
  await page.getByRole('tab', { name: 'Mapa' }).click();
  const showOptionsButton = page.getByRole('button', { name: 'Ver opciones' });
  await expect(showOptionsButton).toBeVisible();
  await captureScreen(page, 'search-map-empty');

  await showOptionsButton.click();
  await page.getByRole('button', { name: 'Hay 1 a 10 km' }).click();
  await expect(getResultCards(page)).toHaveCount(1);
  await captureOfflineState(page, 'search');
  await captureFailedState(page, 'search');

  await page.getByRole('tab', { name: 'Mapa' }).click();
  await expect(page.getByRole('button', { name: /^Ver en el mapa/ })).toBeVisible();
  await captureOfflineState(page, 'search-map');
  await captureFailedState(page, 'search-map');
});

test('Inicio', async ({ server, openApp }) => {
  const [host, walker, nextHost] = await createCaregivers(server);
  const owner = await createOwner(server);
  const page = await openApp(owner);
  await page.getByRole('button', { name: 'Guardar a Maximiliano X. en favoritos' }).click();
  await expect(page.getByRole('button', { name: /^Quitar a Maximiliano/ })).toHaveCount(2);
  await captureScreen(page, 'owner-home', { isCore: true });

  const now = server.context.clock.now();
  const walk = buildSchedule('walk', now + STARTABLE_LEAD_TIME_MS, 2);
  const daycare = buildSchedule('daycare', now + 3 * DAY_MS, 4);
  await createBooking(server, { owner, caregiver: host, status: 'completed' });
  await createBooking(server, { owner, caregiver: walker, status: 'active', schedule: walk });
  await createBooking(server, { owner, caregiver: host, schedule: daycare });
  await createBooking(server, { owner, caregiver: nextHost, status: 'accepted' });
  await expect(page.getByText('Ximena aceptó tu solicitud')).toBeVisible();
  await captureScreen(page, 'owner-home-bookings', { isCore: true });

  await captureOfflineState(page, 'owner-home');
  await captureFailedState(page, 'owner-home');
});

test('Inicio for a new owner in an empty city', async ({ server, openApp }) => {
  const page = await openApp(await createOwner(server, { dogs: [] }));
  await expect(page.getByText('Aún no hay cuidadores por aquí')).toBeVisible();
  await captureScreen(page, 'owner-home-empty');
});
