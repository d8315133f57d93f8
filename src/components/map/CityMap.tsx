import { useContext } from 'react';
import { View } from 'react-native';

import { useToast } from '../../hooks/useToast';
import { mapText } from '../../i18n/map';
import { isNativeMapAvailable, openInMapsApp } from '../../services/nativeMaps';
import { ColorSchemeContext } from '../../theme/theme';
import { Button } from '../ui/Button';
import { MapFallback } from './MapFallback';
import { NativeMap } from './NativeMap';
import type { CityMapProps } from './types';

export function CityMap({ className = '', children, ...mapProps }: CityMapProps) {
  const { showError } = useToast();
  const colorScheme = useContext(ColorSchemeContext);
  const { camera } = mapProps;

  return (
    <View className={`overflow-hidden bg-muted ${className}`}>
      {isNativeMapAvailable() ? (
        <>
          {/* Google Maps reads the color scheme only when it is created. */}
          <NativeMap key={colorScheme} {...mapProps} />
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
              onPress={() => openInMapsApp(camera.center).catch(showError)}
            />
          )}
        </MapFallback>
      )}
    </View>
  );
}
