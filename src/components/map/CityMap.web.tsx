import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import { commonText } from '../../i18n/common';
import { mapText } from '../../i18n/map';
import { Button } from '../ui/Button';
import { CITY_CAMERA } from './camera';
import { MapCredits } from './MapCredits';
import { MapFallback } from './MapFallback';
import type { CityMapProps } from './types';

/** Loads Leaflet and the basemap on demand. Unlike `React.lazy`, a failed download can be retried. */
export function CityMap({ className = '', children, ...mapProps }: CityMapProps) {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const { data, isError, refetch } = useQuery({
    queryKey: ['leafletMapModule'],
    queryFn: async () => await import('./leaflet/LeafletMap'),
    staleTime: Infinity,
    structuralSharing: false,
  });

  return (
    <View
      role="group"
      aria-label={mapProps.label}
      className={`overflow-hidden bg-muted ${className}`}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another has no size.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {data && size ? (
        <>
          <data.LeafletMap {...mapProps} defaultCamera={CITY_CAMERA} size={size} />
          <MapCredits />
          {children}
        </>
      ) : (
        <MapFallback text={isError ? mapText.loadFailed : mapText.loading}>
          {isError && (
            <Button variant="secondary" size="compact" label={commonText.retry} onPress={refetch} />
          )}
        </MapFallback>
      )}
    </View>
  );
}
