import { useState } from 'react';
import { View } from 'react-native';

import type { SearchLocation } from '../../../../domain/place';
import { groupByPin, type PinGroup } from '../../../../domain/search/pins';
import { fitCamera } from '../../../components/map/camera';
import { CityMap } from '../../../components/map/CityMap';
import type { MapCamera, MapMarker } from '../../../components/map/types';
import { Pill } from '../../../components/ui/Pill';
import { searchText } from '../../../i18n/search';
import { MapStatus } from './MapStatus';
import type { RenderResult, SearchResults } from './types';

const MIN_CAMERA_RADIUS_M = 700;
const text = searchText.map;

interface ResultMapProps {
  search: SearchResults;
  location: SearchLocation;
  isLocatingArea: boolean;
  renderResult: RenderResult;
  onSearchArea: (camera: MapCamera) => void;
  /** Null where the list is already beside the map. */
  onShowList: (() => void) | null;
}

export function ResultMap({
  search,
  location,
  isLocatingArea,
  renderResult,
  onSearchArea,
  onShowList,
}: ResultMapProps) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const [userMove, setUserMove] = useState<{ queryHash: string; camera: MapCamera } | null>(null);
  // A new search fits the camera to its results again.
  const userCamera = userMove?.queryHash === search.queryHash ? userMove.camera : null;

  const groups = groupByPin(search.data?.results ?? []);
  const findSelectedIndex = (group: PinGroup) =>
    group.findIndex(({ caregiver }) => caregiver.caregiverId === selectedId);
  const selectedGroup = groups.find((group) => findSelectedIndex(group) >= 0);
  const selectedIndex = selectedGroup ? findSelectedIndex(selectedGroup) : 0;
  const selectedResult = selectedGroup?.[selectedIndex];
  const nextResult = selectedGroup?.[(selectedIndex + 1) % selectedGroup.length];

  function buildPriceMarker(group: PinGroup): MapMarker {
    const { caregiver, totalCents } = group[findSelectedIndex(group)] ?? group[0];
    const pinText = text.pinText(totalCents, group.length - 1);
    return {
      ...caregiver.pin,
      id: group[0].caregiver.caregiverId,
      kind: 'price',
      text: pinText,
      label: text.pinLabel(caregiver.displayName, pinText),
      isSelected: group === selectedGroup,
      onPress: () => setSelectedId(caregiver.caregiverId),
    };
  }

  const { lat, lng } = location;
  const markers: MapMarker[] = [
    { id: 'origin', kind: 'origin', lat, lng, label: text.origin(location.label) },
    ...groups.map(buildPriceMarker),
  ];

  return (
    <CityMap
      label={text.label}
      camera={search.data && !userCamera ? fitCamera(markers, MIN_CAMERA_RADIUS_M) : null}
      markers={markers}
      bottomInset={selectedResult ? cardHeight : 0}
      onUserMove={(camera) => setUserMove({ queryHash: search.queryHash, camera })}
      onPress={() => setSelectedId(null)}
      className="flex-1"
    >
      <View pointerEvents="box-none" className="absolute inset-x-14 top-3 items-center gap-2">
        {userCamera && !isLocatingArea ? (
          <Pill
            isSelected
            icon="search"
            label={text.searchArea}
            onPress={() => onSearchArea(userCamera)}
          />
        ) : (
          <MapStatus search={search} isLocatingArea={isLocatingArea} onShowList={onShowList} />
        )}
      </View>
      {selectedGroup && selectedResult && (
        <View
          pointerEvents="box-none"
          onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
          className="absolute bottom-0 w-full max-w-[420px] gap-2 self-center p-3"
        >
          {nextResult && nextResult !== selectedResult && (
            <View className="self-end">
              <Pill
                icon="people"
                label={text.nextAtPin(selectedIndex + 1, selectedGroup.length)}
                onPress={() => setSelectedId(nextResult.caregiver.caregiverId)}
              />
            </View>
          )}
          {renderResult(selectedResult)}
        </View>
      )}
    </CityMap>
  );
}
