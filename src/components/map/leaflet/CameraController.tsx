import { useEffect, useEffectEvent, useRef } from 'react';
import { useMapEvents } from 'react-leaflet';

import type { CityMapProps, MapCamera } from '../types';

const EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 = 156_543;
// Keeps a camera that was read from the map at its own zoom, despite rounding.
const ZOOM_EPSILON = 0.01;

export interface MapSize {
  width: number;
  height: number;
}

function calculateRadiusM(lat: number, zoom: number, { width, height }: MapSize): number {
  const metersPerPixel =
    (EQUATOR_METERS_PER_PIXEL_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
  return (metersPerPixel * Math.min(width, height)) / 2;
}

/** Returns the highest whole zoom at which all of `camera` fits in `size`. */
export function calculateZoom({ center, radiusM }: MapCamera, size: MapSize): number {
  return Math.floor(Math.log2(calculateRadiusM(center.lat, 0, size) / radiusM) + ZOOM_EPSILON);
}

interface CameraControllerProps extends Pick<CityMapProps, 'camera' | 'onUserMove' | 'onPress'> {
  size: MapSize;
  bottomInset: number;
}

/** Applies `camera` and `size` to the enclosing map, and reports the user's gestures. */
export function CameraController({
  camera,
  size,
  bottomInset,
  onUserMove,
  onPress,
}: CameraControllerProps) {
  const hasGestureRef = useRef(false);
  const recordGesture = () => {
    hasGestureRef.current = true;
  };

  const map = useMapEvents({
    dragstart: recordGesture,
    // Only the user's zooms are animated.
    zoomanim: recordGesture,
    keydown: ({ originalEvent }) => {
      if (originalEvent.key.startsWith('Arrow')) recordGesture();
    },
    moveend: () => {
      if (!hasGestureRef.current) return;
      hasGestureRef.current = false;
      const { lat, lng } = map.getCenter().wrap();
      onUserMove?.({ center: { lat, lng }, radiusM: calculateRadiusM(lat, map.getZoom(), size) });
    },
    click: ({ latlng }) => onPress?.({ lat: latlng.lat, lng: latlng.lng }),
  });

  const applyCamera = useEffectEvent(() => {
    if (!camera) return;
    hasGestureRef.current = false;
    const uncoveredSize = { ...size, height: Math.max(size.height - bottomInset, size.height / 2) };
    const fittedZoom = calculateZoom(camera, uncoveredSize);
    const zoom = Math.max(map.getMinZoom(), Math.min(map.getMaxZoom(), fittedZoom));
    const center = map.unproject(map.project(camera.center, zoom).add([0, bottomInset / 2]), zoom);
    if (zoom === map.getZoom()) map.panTo(center);
    else map.setView(center, zoom, { animate: false });
  });

  useEffect(() => {
    map.invalidateSize();
    applyCamera();
  }, [map, size.width, size.height]);

  useEffect(() => applyCamera(), [camera?.center.lat, camera?.center.lng, camera?.radiusM]);

  return null;
}
