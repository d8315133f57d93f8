import 'leaflet/dist/leaflet.css';

import type { Map } from 'leaflet';
import { useRef } from 'react';
import { Circle, MapContainer, Polyline } from 'react-leaflet';
import { View } from 'react-native';

import { mapText } from '../../../i18n/map';
import { usePalette } from '../../../theme/theme';
import { IconButton } from '../../ui/IconButton';
import type { CityMapProps, MapCamera } from '../types';
import { BasemapLayer } from './BasemapLayer';
import { CameraController, calculateZoom, type MapSize } from './CameraController';
import { LeafletMarker } from './LeafletMarker';

const MIN_ZOOM = 9;
const MAX_ZOOM = 17;

interface LeafletMapProps extends CityMapProps {
  /** Where the map starts if `camera` is null. */
  defaultCamera: MapCamera;
  size: MapSize;
}

export function LeafletMap({
  camera,
  defaultCamera,
  size,
  markers = [],
  polylines = [],
  circles = [],
  isInteractive = true,
  bottomInset = 0,
  onUserMove,
  onPress,
}: LeafletMapProps) {
  const palette = usePalette();
  const mapRef = useRef<Map>(null);
  const initialCamera = camera ?? defaultCamera;

  return (
    <>
      <MapContainer
        ref={mapRef}
        center={initialCamera.center}
        zoom={calculateZoom(initialCamera, size)}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        attributionControl={false}
        zoomControl={false}
        boxZoom={false}
        trackResize={false}
        keyboard={isInteractive}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: 'none',
          pointerEvents: isInteractive ? 'auto' : 'none',
        }}
      >
        <BasemapLayer />
        <CameraController
          camera={camera}
          size={size}
          bottomInset={bottomInset}
          onUserMove={onUserMove}
          onPress={onPress}
        />
        {circles.map((circle) => (
          <Circle
            key={circle.id}
            center={circle.center}
            radius={circle.radiusM}
            interactive={false}
            pathOptions={{ color: palette[circle.color], weight: 1.5, fillOpacity: 0.16 }}
          />
        ))}
        {polylines.map((polyline) => (
          <Polyline
            key={polyline.id}
            positions={[...polyline.points]}
            interactive={false}
            pathOptions={{
              color: palette[polyline.color],
              weight: polyline.isDashed ? 3 : 5,
              dashArray: polyline.isDashed ? [2, 8] : undefined,
            }}
          />
        ))}
        {markers.map((marker) => (
          <LeafletMarker key={marker.id} marker={marker} />
        ))}
      </MapContainer>

      {isInteractive && (
        <View className="absolute right-3 top-3 gap-2">
          <IconButton
            variant="floating"
            icon="add"
            label={mapText.zoomIn}
            onPress={() => mapRef.current?.zoomIn()}
          />
          <IconButton
            variant="floating"
            icon="remove"
            label={mapText.zoomOut}
            onPress={() => mapRef.current?.zoomOut()}
          />
        </View>
      )}
    </>
  );
}
