import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Touchable } from '../../../components/ui/Touchable';
import { useToast } from '../../../hooks/useToast';
import { signInText } from '../../../i18n/signIn';
import { openExternalUrl } from '../../../services/externalLinks';
import { listLegalDocuments } from '../../../services/legalDocuments';

export function LegalLinks() {
  const { showError } = useToast();
  const documents = listLegalDocuments();
  if (documents.length === 0) return null;

  return (
    <View className="items-center">
      <AppText variant="detail" color="secondary">
        {signInText.legal.consent}
      </AppText>
      <View className="-mt-2 flex-row flex-wrap justify-center gap-x-4">
        {documents.map((document) => (
          <Touchable
            key={document.kind}
            role="link"
            onPress={() => openExternalUrl(document.url).catch(showError)}
            className="min-h-11 justify-center"
          >
            <AppText variant="detailStrong" color="brand" className="underline">
              {signInText.legal[document.kind]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
