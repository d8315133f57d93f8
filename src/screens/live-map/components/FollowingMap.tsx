import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '../../../../domain/geo';
import type { Route } from '../../../../domain/tracking/route';
import type { Freshness } from '../../../../domain/tracking/trail';
import { CityMap } from '../../../components/map/CityMap';
import {
  buildRouteLayers,
  fitRouteCamera,
  MIN_ROUTE_RADIUS_M,
} from '../../../components/tracking/routeLayers';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { trackingText } from '../../../i18n/tracking';

const text = trackingText.live;

const AREA_RADIUS_M = 600;
const STATUS_CHIPS = {
  live: { tone: 'live', icon: 'radio' },
  waiting: { tone: 'neutral', icon: 'hourglass' },
  stale: { tone: 'warning', icon: 'time' },
  disconnected: { tone: 'warning', icon: 'cloud-offline' },
} as const;

interface FollowingMapProps {
  route: Route;
  status: Freshness | 'disconnected';
  /** The center of the map until the first point arrives. */
  areaPin: Coordinates;
}

/** Keeps the whole route or its last point in view, until the user moves the map. */
export function FollowingMap({ route, status, areaPin }: FollowingMapProps) {
  const [cameraMode, setCameraMode] = useState<'route' | 'lastPoint' | 'manual'>('route');
  const isLive = status === 'live';
  const layers = useMemo(() => buildRouteLayers(route, isLive ? 'live' : 'stale'), [route, isLive]);
  const routeCamera = useMemo(() => fitRouteCamera(route), [route]);

  const { lastPoint } = route;
  const cameras = {
    route: routeCamera ?? { center: areaPin, radiusM: AREA_RADIUS_M },
    lastPoint: lastPoint && {
      center: lastPoint,
      radiusM: Math.max(MIN_ROUTE_RADIUS_M, lastPoint.accuracyM),
    },
    manual: null,
  };

  return (
    <CityMap
      {...layers}
      isInteractive
      label={trackingText.map.label}
      className="flex-1"
      camera={cameras[cameraMode]}
      onUserMove={() => setCameraMode('manual')}
    >
      <View aria-live="polite" className="absolute left-4 top-4 rounded-full border border-border">
        <Chip {...STATUS_CHIPS[status]} label={text.freshness[status]} />
      </View>
      {lastPoint && (
        <View className="absolute bottom-12 right-3 flex-row gap-2">
          {cameraMode !== 'route' && (
            <IconButton
              variant="floating"
              icon="expand"
              label={text.showRoute}
              onPress={() => setCameraMode('route')}
            />
          )}
          {cameraMode !== 'lastPoint' && (
            <IconButton
              variant="floating"
              icon="locate"
              label={text.recenter}
              onPress={() => setCameraMode('lastPoint')}
            />
          )}
        </View>
      )}
    </CityMap>
  );
}
