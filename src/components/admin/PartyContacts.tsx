import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { getPartyId, PARTIES, type Party, type PartyIds } from '../../../domain/party';
import { formatPhone } from '../../../domain/phone';
import type { User } from '../../../domain/user';
import { useListener } from '../../hooks/useListener';
import { contactText } from '../../i18n/admin';
import { createOperatorDocumentSource } from '../../services/admin';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ResourceView } from '../ui/ResourceView';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { UserThumbnail } from '../ui/Thumbnail';
import { WhatsAppButton } from './WhatsAppButton';

function PartyCard({ party, user }: { party: Party; user: User }) {
  const navigation = useNavigation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <UserThumbnail url={user.photoUrl} size={56} />
        <View accessible className="flex-1">
          <AppText variant="detail" color="secondary">
            {contactText.roles[party]}
          </AppText>
          <AppText variant="bodyStrong">{user.name}</AppText>
          <AppText selectable>{formatPhone(user.phone)}</AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <WhatsAppButton user={user} className="grow" />
        {party === 'caregiver' && (
          <Button
            variant="secondary"
            size="compact"
            label={contactText.openCaregiver}
            className="grow"
            onPress={() =>
              navigation.navigate('AdminCaregiver', { caregiverId: user.id }, { pop: true })
            }
          />
        )}
      </View>
    </Card>
  );
}

function PartyContact({ party, userId }: { party: Party; userId: string }) {
  const resource = useListener(createOperatorDocumentSource('users', userId));
  const role = contactText.roles[party];
  return (
    <ResourceView resource={resource} skeleton={<Skeleton rowCount={1} />}>
      {(user) =>
        user ? (
          <PartyCard party={party} user={user} />
        ) : (
          <Notice tone="neutral" icon="person" title={role} text={contactText.deletedAccount} />
        )
      }
    </ResourceView>
  );
}

/** Both parties' full names and phones, which only operators may read. */
export function PartyContacts({ partyIds }: { partyIds: PartyIds }) {
  return (
    <Section title={contactText.title}>
      {PARTIES.map((party) => (
        <PartyContact key={party} party={party} userId={getPartyId(partyIds, party)} />
      ))}
    </Section>
  );
}
