import { jest } from '@jest/globals';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// Stands in for react-native-maps. Each part is a view that keeps its props, found by test id.

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="map" {...props} />;
}

export function Marker(props) {
  return <View testID="map-marker" {...props} />;
}

export function Polyline(props) {
  return <View testID="map-polyline" {...props} />;
}

export function Circle(props) {
  return <View testID="map-circle" {...props} />;
}
