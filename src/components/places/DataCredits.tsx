import { View } from 'react-native';

import { useToast } from '../../hooks/useToast';
import { dataCreditsText } from '../../i18n/dataCredits';
import { openExternalUrl } from '../../services/externalLinks';
import { AppText } from '../ui/AppText';
import { LinkRow } from '../ui/LinkRow';

/** The sources of the place data. Each row opens its license. */
export function DataCredits() {
  const { showError } = useToast();
  return (
    <View className="gap-3">
      <AppText color="secondary">{dataCreditsText.introduction}</AppText>
      {dataCreditsText.sources.map(({ name, credit, url }) => (
        <LinkRow
          key={name}
          icon="map"
          title={name}
          subtitle={credit}
          onPress={() => openExternalUrl(url).catch(showError)}
        />
      ))}
    </View>
  );
}
