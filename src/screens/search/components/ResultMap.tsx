import { useState } from 'react';
import { View } from 'react-native';

import type { SearchLocation } from '../../../../domain/place';
import {
  clusterResults,
  MAX_PINNED_RESULTS,
  type ResultCluster,
} from '../../../../domain/search/pins';
import { CityMap } from '../../../components/map/CityMap';
import type { MapCamera, MapMarker } from '../../../components/map/types';
import { Pill } from '../../../components/ui/Pill';
import { searchText } from '../../../i18n/search';
import { MapStatus } from './MapStatus';
import { NextInClusterButton } from './NextInClusterButton';
import type { RenderResult, SearchResults } from './types';
import { useResultCamera } from './useResultCamera';

// A map widens a fitted camera to one of its own zoom levels, and does not report the result.
const FITTED_ZOOM_MARGIN = 1.6;
// Used until the views have been measured.
const ESTIMATED_MAP_SIZE_PX = 390;
const ESTIMATED_CARD_HEIGHT_PX = 190;

const text = searchText.map;

interface ResultMapProps {
  search: SearchResults;
  location: SearchLocation;
  radiusKm: number;
  isLocatingArea: boolean;
  renderResult: RenderResult;
  onSearchArea: (camera: MapCamera) => void;
  /** Null where the list is already beside the map. */
  onShowList: (() => void) | null;
  className: string;
}

export function ResultMap({
  search,
  location,
  radiusKm,
  isLocatingArea,
  renderResult,
  onSearchArea,
  onShowList,
  className,
}: ResultMapProps) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [mapSizePx, setMapSizePx] = useState(ESTIMATED_MAP_SIZE_PX);
  const [cardHeightPx, setCardHeightPx] = useState(ESTIMATED_CARD_HEIGHT_PX);

  const results = search.data?.results.slice(0, MAX_PINNED_RESULTS) ?? [];
  const { camera, cause, canSearchArea, recordMove } = useResultCamera({
    queryHash: search.queryHash,
    origin: location,
    radiusKm,
    results,
  });
  const isLoading = !search.data && !search.error;

  const visibleRadiusM = camera.radiusM * (cause === 'fit' ? FITTED_ZOOM_MARGIN : 1);
  const clusters = clusterResults(results, (2 * visibleRadiusM) / mapSizePx);
  const selectedResult = results.find(({ caregiver }) => caregiver.caregiverId === selectedId);
  const selectedCluster =
    selectedResult && clusters.find((cluster) => cluster.includes(selectedResult));

  function buildPriceMarker(cluster: ResultCluster): MapMarker {
    const { caregiverId, pin } = cluster[0].caregiver;
    const isSelected = cluster === selectedCluster;
    const { caregiver, totalCents } = isSelected && selectedResult ? selectedResult : cluster[0];
    const otherCount = cluster.length - 1;
    return {
      ...pin,
      id: caregiverId,
      kind: 'price',
      text: text.pinText(totalCents, otherCount),
      label: text.pinLabel(caregiver.displayName, totalCents, otherCount),
      isSelected,
      onPress() {
        setSelectedId(caregiverId);
        // Centered, so that the card does not cover its own pin.
        recordMove({ camera: { ...camera, center: pin }, cause: 'selection' });
      },
    };
  }

  const originMarker: MapMarker = {
    ...location,
    id: 'origin',
    kind: 'origin',
    label: text.origin(location.label),
  };

  return (
    <View
      className={`flex-1 overflow-hidden ${className}`}
      onLayout={({ nativeEvent: { layout } }) =>
        setMapSizePx(Math.min(layout.width, layout.height) || ESTIMATED_MAP_SIZE_PX)
      }
    >
      <CityMap
        label={text.label}
        camera={isLoading || cause === 'gesture' ? null : camera}
        markers={[originMarker, ...clusters.map(buildPriceMarker)]}
        bottomInset={selectedResult ? cardHeightPx : 0}
        onUserMove={(userCamera) => recordMove({ camera: userCamera, cause: 'gesture' })}
        onPress={() => setSelectedId(null)}
        className="flex-1"
      >
        <View pointerEvents="box-none" className="absolute inset-x-14 top-3 items-center">
          {canSearchArea && !isLocatingArea ? (
            <Pill
              isSelected
              icon="search"
              label={text.searchArea}
              onPress={() => onSearchArea(camera)}
            />
          ) : (
            <MapStatus search={search} isLocatingArea={isLocatingArea} onShowList={onShowList} />
          )}
        </View>
        {selectedCluster && (
          <View
            pointerEvents="box-none"
            onLayout={(event) => setCardHeightPx(event.nativeEvent.layout.height)}
            className="absolute bottom-0 w-full max-w-[420px] gap-2 self-end px-3 pb-5 pt-1"
          >
            <NextInClusterButton
              cluster={selectedCluster}
              current={selectedResult}
              onSelect={setSelectedId}
            />
            {renderResult(selectedResult, 'compact')}
          </View>
        )}
      </CityMap>
    </View>
  );
}
