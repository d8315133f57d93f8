import { useState } from 'react';
import { View } from 'react-native';

import type { SearchLocation } from '../../../../domain/place';
import type { SearchResult } from '../../../../domain/search/match';
import { groupByPin, MAX_PINNED_RESULTS, type ResultCluster } from '../../../../domain/search/pins';
import { fitCamera } from '../../../components/map/camera';
import { CityMap } from '../../../components/map/CityMap';
import type { MapCamera, MapMarker } from '../../../components/map/types';
import { Pill } from '../../../components/ui/Pill';
import { searchText } from '../../../i18n/search';
import { MapStatus } from './MapStatus';
import { NextInGroupButton } from './NextInGroupButton';
import type { RenderResult, SearchResults } from './types';

const MIN_CAMERA_RADIUS_M = 700;
const MIN_FITTED_COUNT = 10;
// Used until the views have been measured.
// A map widens a fitted camera to one of its own zoom levels, and does not report the result.
const FITTED_ZOOM_MARGIN = 1.6;
const ESTIMATED_MAP_SIZE_PX = 390;
const ESTIMATED_CARD_HEIGHT_PX = 190;

const text = searchText.map;

interface CameraMove {
  queryHash: string;
  camera: MapCamera;
  cause: 'gesture' | 'selection';
}

interface ResultMapProps {
  search: SearchResults;
  location: SearchLocation;
  isLocatingArea: boolean;
  renderResult: RenderResult;
  onSearchArea: (camera: MapCamera) => void;
  /** Null where the list is already beside the map. */
  onShowList: (() => void) | null;
  className: string;
}

/** With many results, only the first half are fitted: in a wider view most pins would merge. */
function fitResults(results: SearchResult[], origin: SearchLocation): MapCamera {
  const fitted = results.slice(0, Math.max(MIN_FITTED_COUNT, results.length / 2));
  return fitCamera([origin, ...fitted.map(({ caregiver }) => caregiver.pin)], MIN_CAMERA_RADIUS_M);
}

export function ResultMap({
  search,
  location,
  isLocatingArea,
  renderResult,
  onSearchArea,
  onShowList,
  className,
}: ResultMapProps) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [lastMove, setLastMove] = useState<CameraMove | null>(null);
  const [mapSizePx, setMapSizePx] = useState(ESTIMATED_MAP_SIZE_PX);
  const [cardHeightPx, setCardHeightPx] = useState(ESTIMATED_CARD_HEIGHT_PX);

  const { queryHash } = search;
  const results = search.data?.results.slice(0, MAX_PINNED_RESULTS) ?? [];
  // A new search fits the camera to its results again.
  const move = lastMove?.queryHash === queryHash ? lastMove : null;
  const camera = move?.camera ?? fitResults(results, location);
  const hasPanned = move?.cause === 'gesture';

  const visibleRadiusM = camera.radiusM * (move ? 1 : FITTED_ZOOM_MARGIN);
  const groups = groupByPin(results, (2 * visibleRadiusM) / mapSizePx);
  const selectedResult = results.find(({ caregiver }) => caregiver.caregiverId === selectedId);
  const selectedGroup = selectedResult && groups.find((group) => group.includes(selectedResult));

  function buildPriceMarker(group: ResultCluster): MapMarker {
    const { caregiverId, pin } = group[0].caregiver;
    const isSelected = group === selectedGroup;
    const { caregiver, totalCents } = isSelected && selectedResult ? selectedResult : group[0];
    const otherCount = group.length - 1;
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
        setLastMove({ queryHash, camera: { ...camera, center: pin }, cause: 'selection' });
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
        camera={search.data && !hasPanned ? camera : null}
        markers={[originMarker, ...groups.map(buildPriceMarker)]}
        bottomInset={selectedResult ? cardHeightPx : 0}
        onUserMove={(userCamera) =>
          setLastMove({ queryHash, camera: userCamera, cause: 'gesture' })
        }
        onPress={() => setSelectedId(null)}
        className="flex-1"
      >
        <View pointerEvents="box-none" className="absolute inset-x-14 top-3 items-center">
          {hasPanned && !isLocatingArea ? (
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
        {selectedGroup && (
          <View
            pointerEvents="box-none"
            onLayout={(event) => setCardHeightPx(event.nativeEvent.layout.height)}
            className="absolute bottom-0 w-full max-w-[420px] gap-2 self-end px-3 pb-3 pt-1"
          >
            <NextInGroupButton
              group={selectedGroup}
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
