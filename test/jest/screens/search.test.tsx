import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_SELECTIONS } from '../../../domain/bookingFlow/selection';
import { AppError } from '../../../domain/errors';
import { buildNewCaregiver } from '../../../domain/newCaregiver';
import { calculatePrice } from '../../../domain/price';
import { buildCaregiverSummary } from '../../../domain/search/card';
import { toSortKey } from '../../../domain/search/order';
import { addDays, toDay } from '../../../domain/time';
import { CaregiverScreen } from '../../../src/screens/caregiver/containers/CaregiverScreen';
import { CompareScreen } from '../../../src/screens/compare/containers/CompareScreen';
import { OwnerHomeScreen } from '../../../src/screens/owner-home/containers/OwnerHomeScreen';
import { CaregiverSearchScreen } from '../../../src/screens/search/containers/CaregiverSearchScreen';
import { draftUpdated } from '../../../src/store/booking/draft';
import { searchUpdated } from '../../../src/store/search/slice';
import { backend } from '../backend';
import { buildBooking, TEST_CAREGIVER_USER, TEST_DOG } from '../builders';
import { animateToRegion } from '../mapsMock';
import { renderInApp } from '../render';

jest.mock('../../../src/services/nativeMaps', () => ({ isNativeMapAvailable: () => true }));
// Queries then run the list's layout timers inside `act`.
jest.useFakeTimers();

const PROFILES = ['Mariana Ortega', 'Diego Ramírez', 'Ximena Vargas', 'Luis Castillo'].map(
  (name) => buildNewCaregiver({ ...TEST_CAREGIVER_USER, id: name, name }).profile,
);
const RESULTS = PROFILES.map((profile) => ({
  caregiver: buildCaregiverSummary(profile),
  distanceM: 400,
  totalCents: 1320_00,
}));
const PAGE = { results: RESULTS, totalCount: 4, nextCursor: null, suggestions: [] };

const findCaregivers = jest.fn();

beforeEach(() => {
  backend.queries.dogs = [TEST_DOG];
  backend.actions['search.findCaregivers'] = findCaregivers.mockReset().mockReturnValue(PAGE);
});

async function renderWithSearch(element, { service = 'boarding', ...search } = {}) {
  const { store } = await renderInApp(element);
  const startDay = addDays(toDay(Date.now()), 7);
  const selection = { ...DEFAULT_SELECTIONS[service], startDay, endDay: addDays(startDay, 3) };
  await act(async () => {
    store.dispatch(searchUpdated(search));
    store.dispatch(draftUpdated({ selection }));
  });
  return { store };
}

const renderSearch = (options) => renderWithSearch(<CaregiverSearchScreen />, options);

async function pressByLabel(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

describe('Buscar', () => {
  test('announces a result as one sentence', async () => {
    await renderSearch();

    const sentence =
      'Mariana O., Verificado, Sin reseñas aún, a 400 m, Narvarte Poniente, Sin perros en casa, $1,320 total, 3 noches';
    expect(await screen.findByRole('button', { name: sentence })).toBeOnTheScreen();
  });

  test('lists a caregiver once if two pages both hold them', async () => {
    const nextCursor = toSortKey(RESULTS[1]);
    findCaregivers.mockImplementation(({ cursor }) =>
      cursor
        ? { ...PAGE, results: RESULTS.slice(1) }
        : { ...PAGE, results: RESULTS.slice(0, 2), nextCursor },
    );
    await renderSearch({ view: 'map' });

    await pressByLabel('Ver más (2 de 4)');
    await pressByLabel('Lista');

    await screen.findByText('Luis C.');
    expect(screen.getAllByText('Diego R.')).toHaveLength(1);
  });

  test('reads the highest total as people type it', async () => {
    await renderSearch();
    await pressByLabel('Filtros');

    fireEvent.changeText(screen.getByLabelText('Total máximo'), '$1,200 MXN');

    await waitFor(() =>
      expect(findCaregivers.mock.lastCall[0].filters.maxTotalCents).toBe(1200_00),
    );
  });

  test('explains a highest total that is ambiguous', async () => {
    await renderSearch();
    await pressByLabel('Filtros');

    fireEvent.changeText(screen.getByLabelText('Total máximo'), '1.200');

    expect(await screen.findByText(/No entendimos el monto/)).toBeOnTheScreen();
  });

  test('refuses a fourth caregiver for the comparison', async () => {
    await renderSearch();

    for (const { displayName } of PROFILES) await pressByLabel(`Comparar a ${displayName}`);

    expect(await screen.findByText(/Puedes comparar hasta 3/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comparar (3)')).toBeOnTheScreen();
  });

  test('steps through the caregivers who share a pin', async () => {
    await renderSearch({ view: 'map' });

    await pressByLabel('Ver en el mapa a Mariana O., $1,320 y 3 más');
    await pressByLabel('Siguiente aquí (1 de 4)');

    expect(screen.getByLabelText('Reservar con Diego R.')).toBeOnTheScreen();
  });

  test('notes that a walk searched elsewhere would start at home', async () => {
    const location = { label: 'Del Carmen', lat: 19.355, lng: -99.163, borough: '09003' };
    await renderSearch({ service: 'walk', location });

    expect(await screen.findByText(/quien también pasee en Benito Juárez/)).toBeOnTheScreen();
  });

  test('names the dog size that it prices for an owner with no dog', async () => {
    backend.queries.dogs = [];
    await renderSearch({ view: 'map' });

    expect(await screen.findByText('Hospedaje · Perro mediano')).toBeOnTheScreen();
  });

  test('does not save a long list on the device', async () => {
    const results = Array.from({ length: 61 }, (_, index) => ({
      ...RESULTS[0],
      caregiver: { ...RESULTS[0].caregiver, caregiverId: String(index) },
    }));
    findCaregivers.mockReturnValue({ ...PAGE, results, totalCount: 61 });
    const { store } = await renderSearch();
    await screen.findByText('61 cuidadores a 5 km');

    expect(store.getState().cache.entries['search.findCaregivers']).toBeUndefined();
  });

  test('says when the place is outside the service area', async () => {
    findCaregivers.mockRejectedValue(new AppError('outsideServiceArea'));
    await renderSearch();

    expect(await screen.findByText('Aún no llegamos aquí')).toBeOnTheScreen();
  });
});

describe('searching the area in view', () => {
  function moveMap(delta = 0.02) {
    const region = {
      latitude: 19.42,
      longitude: -99.16,
      latitudeDelta: delta,
      longitudeDelta: delta,
    };
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region, { isGesture: true });
  }

  /** The view's radius is about 1 km, and the new search finds one caregiver at `distanceM`. */
  async function searchArea(distanceM) {
    backend.actions['places.locatePoint'] = () => ({ borough: '09015', neighborhood: 'Roma' });
    await renderSearch({ view: 'map' });
    await screen.findByLabelText(/^Ver en el mapa a Mariana/);
    fireEvent(screen.getByTestId('map'), 'mapReady');
    moveMap();
    animateToRegion.mockClear();
    findCaregivers.mockReturnValue({ ...PAGE, results: [{ ...RESULTS[1], distanceM }] });
    await pressByLabel('Buscar en esta zona');
    await screen.findByLabelText(/^Ver en el mapa a Diego/);
  }

  test('keeps the view if a result is in it', async () => {
    await searchArea(400);
    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('fits the results if all are out of view', async () => {
    await searchArea(3000);
    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  test('is not offered after a zoom that would repeat the search', async () => {
    await searchArea(400);
    moveMap(0.01);
    expect(screen.queryByLabelText('Buscar en esta zona')).toBeNull();
  });
});

test('a profile link with a malformed id offers a search', async () => {
  backend.actions['caregivers.getPublicProfile'] = () =>
    Promise.reject(new AppError('invalidInput'));
  await renderInApp(<CaregiverScreen route={{ params: { caregiverId: 'x' } }} />);

  expect(await screen.findByText('Este perfil no está disponible')).toBeOnTheScreen();
});

describe('comparison', () => {
  const route = { params: { caregiverIds: ['first', 'second'] } };

  test('gives the reason why a caregiver cannot be booked', async () => {
    const price = calculatePrice({ small: 400_00 }, ['small'], 3);
    backend.actions['search.compareCaregivers'] = () => [
      { profile: PROFILES[0], distanceM: 400, match: { price, error: null } },
      { profile: PROFILES[1], distanceM: 900, match: { price: null, error: 'noCapacity' } },
    ];
    await renderWithSearch(<CompareScreen route={route} />);

    expect(await screen.findByText(/Ya no hay lugar/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reservar con Diego R.')).toBeDisabled();
    expect(screen.getByLabelText('Reservar con Mariana O.')).toBeEnabled();
  });

  test('leads to Buscar when the server refuses the search', async () => {
    backend.actions['search.compareCaregivers'] = () =>
      Promise.reject(new AppError('outsideServiceArea'));
    await renderWithSearch(<CompareScreen route={route} />);

    expect(await screen.findByLabelText('Ir a Buscar')).toBeOnTheScreen();
  });

  test('leads to Buscar when there are no dates', async () => {
    await renderInApp(<CompareScreen route={route} />);

    expect(await screen.findByLabelText('Ir a Buscar')).toBeOnTheScreen();
  });
});

describe('Inicio', () => {
  test('shows a payment that is due', async () => {
    backend.queries.bookings = [buildBooking({ status: 'accepted' })];
    await renderInApp(<OwnerHomeScreen />);

    expect(await screen.findByText(/^Paga \$880 antes de/)).toBeOnTheScreen();
  });

  test('asks a new owner for their first dog', async () => {
    backend.queries.dogs = [];
    await renderInApp(<OwnerHomeScreen />);

    expect(await screen.findByText('Agrega a tu primer perro')).toBeOnTheScreen();
  });

  test('shows nearby caregivers with a starting price', async () => {
    backend.actions['search.listNearby'] = () => [
      { ...RESULTS[0], service: 'walk', totalCents: 110_00 },
    ];
    await renderInApp(<OwnerHomeScreen />);

    expect(await screen.findByText('desde $110 por 30 min')).toBeOnTheScreen();
  });
});
