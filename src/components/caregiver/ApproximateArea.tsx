import { View } from 'react-native';

import type { CaregiverProfile } from '../../../domain/caregiver';
import { PUBLIC_PIN_RADIUS_M } from '../../../domain/geo';
import { caregiverProfileText } from '../../i18n/caregiverProfile';
import { formatArea } from '../../i18n/format';
import { CityMap } from '../map/CityMap';
import { AppText } from '../ui/AppText';

const text = caregiverProfileText.area;
const CAMERA_RADIUS_M = 1000;

export function ApproximateArea({ profile }: { profile: CaregiverProfile }) {
  const { pin: center } = profile;
  const area = formatArea(profile);
  return (
    <>
      <CityMap
        label={text.mapLabel(area)}
        className="h-48 rounded-2xl"
        isInteractive={false}
        camera={{ center, radiusM: CAMERA_RADIUS_M }}
        circles={[{ id: 'area', center, radiusM: PUBLIC_PIN_RADIUS_M, color: 'brand' }]}
      />
      <View>
        <AppText variant="bodyStrong">{area}</AppText>
        <AppText variant="small" color="secondary">
          {profile.home ? text.hostNote : text.walkerNote}
        </AppText>
      </View>
    </>
  );
}
