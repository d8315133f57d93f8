import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import { CityMap } from '../../../components/map/CityMap';
import { buildRouteLayers, fitRouteCamera } from '../../../components/tracking/routeLayers';
import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useTrailRoute } from '../../../hooks/tracking/useTrailRoute';
import { trackingText } from '../../../i18n/tracking';

export function ReportMap({ booking }: { booking: Booking }) {
  const resource = useTrailRoute(booking);
  // The age of the saved copy is left out, since it would be read as the time of the last point.
  return (
    <ResourceView
      resource={{ ...resource, updatedAt: null }}
      skeleton={<View className="h-72 rounded-2xl bg-muted" />}
    >
      {({ route }) =>
        route.lastPoint ? (
          <View className="gap-2">
            <CityMap
              {...buildRouteLayers(route, 'end')}
              isInteractive={false}
              label={trackingText.map.label}
              className="h-72 rounded-2xl border border-border"
              camera={fitRouteCamera(route)}
            />
            {route.gaps.length > 0 && (
              <AppText variant="detail" color="secondary">
                {trackingText.map.gapHint}
              </AppText>
            )}
          </View>
        ) : (
          <Notice tone="neutral" icon="map-outline" text={trackingText.report.routeMissing} />
        )
      }
    </ResourceView>
  );
}
