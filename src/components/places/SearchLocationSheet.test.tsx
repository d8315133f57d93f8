import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { backend } from '../../../test/jest/backend';
import { renderInApp } from '../../../test/jest/render';
import { SearchLocationSheet } from './SearchLocationSheet';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 19.418, longitude: -99.163 } };
let store;

const getSearchLocation = () => store.getState().search.location;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function delayPosition(delayMs) {
  Location.getCurrentPositionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, POSITION)),
  );
}

async function requestCurrentPosition() {
  fireEvent.press(screen.getByRole('button', { name: 'Usar mi ubicación actual' }));
  await advanceTime(100);
}

beforeEach(async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  backend.actions['places.locatePoint'] = () => ({ borough: '09015', neighborhood: 'Roma Norte' });
  ({ store } = await renderInApp(<SearchLocationSheet onClose={jest.fn()} />));
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('the current position is named after its neighborhood', async () => {
  await requestCurrentPosition();
  expect(getSearchLocation()).toEqual({
    label: 'Roma Norte',
    lat: 19.418,
    lng: -99.163,
    borough: '09015',
  });
});

test('a denied permission asks for a typed address', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await requestCurrentPosition();

  expect(screen.getByText(/No tenemos permiso.*Escribe una dirección/)).toBeOnTheScreen();
  expect(getSearchLocation()).toBeNull();
});

test('a position that times out asks for a typed address', async () => {
  delayPosition(11_000);
  await requestCurrentPosition();
  await advanceTime(12_000);

  expect(screen.getByText(/No pudimos obtener.*Escribe una dirección/)).toBeOnTheScreen();
  expect(getSearchLocation()).toBeNull();
});

test('a position that arrives after the user began typing is ignored', async () => {
  delayPosition(3000);
  await requestCurrentPosition();
  fireEvent.changeText(screen.getByLabelText('Dirección, colonia o código postal'), 'P');
  await advanceTime(4000);

  expect(getSearchLocation()).toBeNull();
});

test('a position outside the service area says so', async () => {
  backend.actions['places.locatePoint'] = () => null;
  await requestCurrentPosition();

  expect(screen.getByText(/Aún no llegamos aquí/)).toBeOnTheScreen();
  expect(getSearchLocation()).toBeNull();
});
