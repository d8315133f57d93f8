import { View } from 'react-native';

import { SERVICES, type Service } from '../../../domain/schedule';
import { commonText } from '../../i18n/common';
import { searchText } from '../../i18n/search';
import { AppText } from '../ui/AppText';
import { Icon, SERVICE_ICONS } from '../ui/Icon';
import { TONES, type Tone } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

const SERVICE_TONES: Record<Service, Tone> = {
  boarding: 'brand',
  daycare: 'warning',
  walk: 'live',
};

export function ServiceTiles({ onSelect }: { onSelect: (service: Service) => void }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {SERVICES.map((service) => {
        const { className, color } = TONES[SERVICE_TONES[service]];
        return (
          <Touchable
            key={service}
            aria-label={commonText.services[service]}
            accessibilityHint={searchText.serviceHints[service]}
            onPress={() => onSelect(service)}
            className="min-w-[30%] grow items-center rounded-2xl border border-border bg-card px-1 py-3"
          >
            <View
              className={`mb-1.5 h-12 w-12 items-center justify-center rounded-full ${className}`}
            >
              <Icon name={SERVICE_ICONS[service]} size={24} color={color} />
            </View>
            <AppText variant="smallStrong">{commonText.services[service]}</AppText>
            <AppText variant="detail" color="secondary">
              {searchText.serviceHints[service]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
