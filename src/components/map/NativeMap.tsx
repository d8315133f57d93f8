import { Fragment, useContext, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';

import { ColorSchemeContext, usePalette } from '../../theme/theme';
import { getMarkerZIndex, MarkerView } from './MarkerView';
import { toCamera, toCoordinates, toLatLng, toRegion } from './region';
import type { CityMapProps, MapCamera, MapMarker } from './types';

const CIRCLE_FILL_ALPHA_HEX = '29';

/** Android draws a marker's view once, so a change of appearance must mount a new marker. */
function getMarkerKey(marker: MapMarker): string {
  const variant = marker.kind === 'price' ? `${marker.text}:${marker.isSelected}` : marker.kind;
  return `${marker.id}:${variant}`;
}

/**
 * On Android, react-native-maps overwrites the child at an insertion's index, and that child can
 * never be removed. A change of this key remounts all of them, so that each is appended.
 */
function getOverlaysKey(
  shapes: { id: string }[],
  markers: readonly MapMarker[],
): string | undefined {
  if (Platform.OS !== 'android') return undefined;
  return [...shapes.map((shape) => shape.id), ...markers.map(getMarkerKey)].join();
}

interface NativeMapProps extends CityMapProps {
  /** Where the map starts if `camera` is null. */
  defaultCamera: MapCamera;
}

/** Apple Maps on iOS, and Google Maps on Android. */
export function NativeMap({
  label,
  camera,
  defaultCamera,
  markers = [],
  polylines = [],
  circles = [],
  isInteractive = true,
  bottomInset = 0,
  onUserMove,
  onPress,
}: NativeMapProps) {
  const palette = usePalette();
  const colorScheme = useContext(ColorSchemeContext);
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  // Apple Maps does not report `isGesture`.
  const hasGestureRef = useRef(false);
  const recordGesture = () => {
    hasGestureRef.current = true;
  };

  const { lat, lng } = camera?.center ?? {};
  const radiusM = camera?.radiusM;
  useEffect(() => {
    if (!isReady || lat === undefined || lng === undefined || radiusM === undefined) return;
    hasGestureRef.current = false;
    mapRef.current?.animateToRegion(toRegion({ center: { lat, lng }, radiusM }));
  }, [isReady, lat, lng, radiusM]);

  return (
    <View className="flex-1" pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={label}
        userInterfaceStyle={colorScheme}
        initialRegion={toRegion(camera ?? defaultCamera)}
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPanDrag={recordGesture}
        onDoublePress={recordGesture}
        onRegionChangeComplete={(region, { isGesture }) => {
          if (isGesture || hasGestureRef.current) onUserMove?.(toCamera(region));
          hasGestureRef.current = false;
        }}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== 'marker-press') onPress?.(toCoordinates(coordinate));
        }}
      >
        <Fragment key={getOverlaysKey([...circles, ...polylines], markers)}>
          {circles.map((circle) => (
            <Circle
              key={circle.id}
              center={toLatLng(circle.center)}
              radius={circle.radiusM}
              strokeWidth={1.5}
              strokeColor={palette[circle.color]}
              fillColor={palette[circle.color] + CIRCLE_FILL_ALPHA_HEX}
            />
          ))}
          {polylines.map((polyline) => (
            <Polyline
              key={polyline.id}
              coordinates={polyline.points.map(toLatLng)}
              strokeWidth={polyline.isDashed ? 3 : 5}
              strokeColor={palette[polyline.color]}
              lineDashPattern={polyline.isDashed ? [4, 10] : undefined}
            />
          ))}
          {markers.map((marker) => (
            <Marker
              key={getMarkerKey(marker)}
              coordinate={toLatLng(marker)}
              anchor={{ x: 0.5, y: 0.5 }}
              zIndex={getMarkerZIndex(marker)}
              tracksViewChanges={false}
              onPress={() => marker.onPress?.()}
            >
              {/* Android sizes the marker's bitmap by this view, so it must not be flattened away. */}
              <View
                accessible
                collapsable={false}
                role={marker.onPress ? 'button' : 'img'}
                aria-label={marker.label}
              >
                <MarkerView marker={marker} />
              </View>
            </Marker>
          ))}
        </Fragment>
      </MapView>
    </View>
  );
}
