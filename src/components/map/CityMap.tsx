import { useIsFocused } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { Platform, View } from 'react-native';

import { useIsForeground } from '../../hooks/useIsForeground';
import { useToast } from '../../hooks/useToast';
import { mapText } from '../../i18n/map';
import { openMapsApp } from '../../services/mapsApp';
import { isNativeMapAvailable } from '../../services/nativeMaps';
import { ColorSchemeContext } from '../../theme/theme';
import { Button } from '../ui/Button';
import { CITY_CAMERA } from './camera';
import { MapFallback } from './MapFallback';
import { NativeMap } from './NativeMap';
import type { CityMapProps, MapCamera } from './types';

/** On Android, react-native-maps loses track of children that change while the map is hidden. */
function useShouldMountMap(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return Platform.OS !== 'android' || (isFocused && isForeground);
}

export function CityMap({ className = '', children, ...mapProps }: CityMapProps) {
  const { showError } = useToast();
  const colorScheme = useContext(ColorSchemeContext);
  const shouldMountMap = useShouldMountMap();
  const [lastUserCamera, setLastUserCamera] = useState(CITY_CAMERA);
  const { camera, onUserMove } = mapProps;

  function handleUserMove(userCamera: MapCamera): void {
    setLastUserCamera(userCamera);
    onUserMove?.(userCamera);
  }

  return (
    <View className={`overflow-hidden bg-muted ${className}`}>
      {isNativeMapAvailable() ? (
        <>
          {/* Google Maps reads the color scheme only when it is created. */}
          {shouldMountMap && (
            <NativeMap
              key={colorScheme}
              {...mapProps}
              defaultCamera={lastUserCamera}
              onUserMove={handleUserMove}
            />
          )}
          {children}
        </>
      ) : (
        <MapFallback text={mapText.unavailable}>
          {camera && (
            <Button
              variant="secondary"
              size="compact"
              icon="open-outline"
              label={mapText.openMapsApp}
              onPress={() => openMapsApp(camera.center).catch(showError)}
            />
          )}
        </MapFallback>
      )}
    </View>
  );
}
