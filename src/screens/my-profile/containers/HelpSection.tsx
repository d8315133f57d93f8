import { useNavigation } from '@react-navigation/native';

import { LinkRow } from '../../../components/ui/LinkRow';
import { Section } from '../../../components/ui/Section';
import { useSupportChat } from '../../../hooks/useSupportChat';
import { useToast } from '../../../hooks/useToast';
import { accountText } from '../../../i18n/account';
import { commonText } from '../../../i18n/common';
import { signInText } from '../../../i18n/signIn';
import { openExternalUrl } from '../../../services/externalLinks';
import { listLegalDocuments } from '../../../services/legalDocuments';

const LEGAL_ICONS = { terms: 'document-text-outline', privacy: 'lock-closed-outline' } as const;

export function HelpSection() {
  const navigation = useNavigation();
  const contactSupport = useSupportChat();
  const { showError } = useToast();

  return (
    <Section title={accountText.profile.helpTitle}>
      <LinkRow
        icon="logo-whatsapp"
        title={commonText.support.label}
        subtitle={accountText.profile.supportSubtitle}
        onPress={contactSupport}
      />
      {listLegalDocuments().map((document) => (
        <LinkRow
          key={document.kind}
          tone="neutral"
          icon={LEGAL_ICONS[document.kind]}
          title={signInText.legal[document.kind]}
          onPress={() => openExternalUrl(document.url).catch(showError)}
        />
      ))}
      <LinkRow
        tone="neutral"
        icon="map-outline"
        title={accountText.creditsTitle}
        onPress={() => navigation.navigate('Credits')}
      />
    </Section>
  );
}
