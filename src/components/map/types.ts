import type { PropsWithChildren } from 'react';

import type { Coordinates } from '../../../domain/geo';
import type { ColorToken } from '../../theme/theme';

/** The circle that the map keeps in view, whatever its size. */
export interface MapCamera {
  center: Coordinates;
  radiusM: number;
}

export type MarkerAppearance =
  | { kind: 'price'; text: string; isSelected: boolean }
  | { kind: 'live' | 'stale' | 'home' | 'origin' | 'start' | 'end' };

export type MapMarker = Coordinates &
  MarkerAppearance & {
    id: string;
    /** What a screen reader announces. */
    label: string;
    onPress?: () => void;
  };

export interface MapPolyline {
  id: string;
  points: readonly Coordinates[];
  color: ColorToken;
  isDashed?: boolean;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  color: ColorToken;
}

/** `children` are drawn over the map, and omitted where there is no map. */
export interface CityMapProps extends PropsWithChildren {
  label: string;
  /** The map moves whenever this value changes. Null leaves it where it is. */
  camera: MapCamera | null;
  markers?: readonly MapMarker[];
  polylines?: readonly MapPolyline[];
  circles?: readonly MapCircle[];
  /** False for a map inside a scrolling page, whose gestures it would capture. */
  isInteractive?: boolean;
  /** The height of whatever covers the map's bottom edge. The camera centers above it. */
  bottomInset?: number;
  /** Called when a pan or zoom by the user ends, and never for a change of `camera`. */
  onUserMove?: (camera: MapCamera) => void;
  onPress?: (point: Coordinates) => void;
  /** Sets the size and the corners. */
  className?: string;
}
