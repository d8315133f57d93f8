import { View } from 'react-native';

import { mapText, OPENSTREETMAP_COPYRIGHT_URL } from '../../i18n/map';
import { AppText } from '../ui/AppText';

/** The attribution that the web basemap's licenses require on every map. */
export function MapCredits() {
  return (
    <View className="absolute bottom-0 right-0 max-w-full rounded-tl-lg bg-card pl-1.5 pr-2.5">
      <AppText variant="detail" color="secondary" style={{ fontSize: 9 }}>
        <a
          href={OPENSTREETMAP_COPYRIGHT_URL}
          target="_blank"
          rel="noreferrer"
          className="underline"
        >
          {mapText.openStreetMapCredit}
        </a>
        {mapText.otherCredits}
      </AppText>
    </View>
  );
}
