import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useState } from 'react';
import { AppState, Platform } from 'react-native';

import { animateToRegion } from '../../../test/jest/mapsMock';
import { renderInApp } from '../../../test/jest/render';
import { CityMap } from './CityMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const CAMERA = { center: { lat: 19.41, lng: -99.17 }, radiusM: 500 };
const REGION = { latitude: 19.4, longitude: -99.16, latitudeDelta: 0.009, longitudeDelta: 0.02 };

function renderMap(props = {}) {
  return renderInApp(<CityMap label="Mapa" camera={CAMERA} {...props} />);
}

beforeEach(() => {
  Constants.expoConfig.extra.hasGoogleMapsApiKey = true;
});

test('without a Google Maps key, only iOS mounts a map', async () => {
  Constants.expoConfig.extra.hasGoogleMapsApiKey = false;
  await renderMap();
  expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('moves to the camera once the map is ready', async () => {
  await renderMap();
  fireEvent(screen.getByTestId('map'), 'mapReady');
  expect(animateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: 19.41, latitudeDelta: expect.closeTo(0.009, 4) }),
  );
});

test('reports the camera after a pan', async () => {
  const onUserMove = jest.fn();
  await renderMap({ onUserMove });
  fireEvent(screen.getByTestId('map'), 'panDrag');
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', REGION, {});
  expect(onUserMove).toHaveBeenCalledWith({
    center: { lat: 19.4, lng: -99.16 },
    radiusM: expect.closeTo(500, 0),
  });
});

test('does not report a move that had no gesture', async () => {
  const onUserMove = jest.fn();
  await renderMap({ onUserMove });
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', REGION, { isGesture: false });
  expect(onUserMove).not.toHaveBeenCalled();
});

test('a price marker is a named button', async () => {
  const onPress = jest.fn();
  const marker = {
    ...CAMERA.center,
    id: '1',
    kind: 'price',
    text: '$900',
    label: 'Mariana, $900',
    onPress,
  };
  await renderMap({ markers: [marker] });
  fireEvent.press(screen.getByRole('button', { name: 'Mariana, $900' }));
  expect(onPress).toHaveBeenCalled();
});

test('a press on a marker is not a press on the map', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });
  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { action: 'marker-press', coordinate: REGION },
  });
  expect(onPress).not.toHaveBeenCalled();
});

function SelectableMarkers() {
  const [selectedId, setSelectedId] = useState(null);
  const markers = ['Mariana', 'Diego'].map((id) => ({
    ...CAMERA.center,
    id,
    kind: 'price',
    text: '$900',
    label: id,
    isSelected: id === selectedId,
    onPress: () => setSelectedId(id),
  }));
  return <CityMap label="Mapa" camera={CAMERA} markers={markers} />;
}

test('when a marker changes, only Android also remounts the markers after it', async () => {
  await renderInApp(<SelectableMarkers />);
  const laterMarker = screen.getByLabelText('Diego');

  fireEvent.press(screen.getByLabelText('Mariana'));

  const isRemounted = screen.getByLabelText('Diego') !== laterMarker;
  expect(isRemounted).toBe(Platform.OS === 'android');
});

function changeAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

test('in the background, only iOS keeps the map mounted', async () => {
  await renderMap();

  changeAppState('background');

  expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test("returns from the background to the user's last region", async () => {
  await renderMap({ camera: null });
  const region = { ...REGION, latitude: 19.35 };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region, { isGesture: true });

  changeAppState('background');
  changeAppState('active');

  expect(screen.getByTestId('map').props.initialRegion.latitude).toBe(19.35);
});
