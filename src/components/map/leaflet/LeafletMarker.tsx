import { divIcon, DomEvent } from 'leaflet';
import { useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker, useMap } from 'react-leaflet';
import { View } from 'react-native';

import { Touchable } from '../../ui/Touchable';
import { getMarkerZIndex, MarkerView } from '../MarkerView';
import type { MapMarker } from '../types';

// Leaflet adds a marker's y position in pixels to its z-index.
const Z_INDEX_STEP = 10_000;
const FOCUS_PADDING_PX = 24;

function createIconHost() {
  const element = document.createElement('div');
  element.className = 'absolute w-max -translate-x-1/2 -translate-y-1/2';
  DomEvent.disableClickPropagation(element);
  return { element, icon: divIcon({ html: element, className: '', iconSize: [0, 0] }) };
}

/** Renders the marker through a portal, so that its text never passes through Leaflet as HTML. */
export function LeafletMarker({ marker }: { marker: MapMarker }) {
  const map = useMap();
  const [{ element, icon }] = useState(createIconHost);
  const { lat, lng, label, onPress } = marker;

  const content = onPress ? (
    <Touchable
      aria-label={label}
      className="pointer-events-auto"
      onPress={() => onPress()}
      onFocus={() => map.panInside([lat, lng], { padding: [FOCUS_PADDING_PX, FOCUS_PADDING_PX] })}
    >
      <MarkerView marker={marker} />
    </Touchable>
  ) : (
    <View role="img" aria-label={label}>
      <MarkerView marker={marker} />
    </View>
  );

  return (
    <Marker
      position={[lat, lng]}
      icon={icon}
      interactive={false}
      keyboard={false}
      zIndexOffset={getMarkerZIndex(marker) * Z_INDEX_STEP}
    >
      {createPortal(content, element)}
    </Marker>
  );
}
