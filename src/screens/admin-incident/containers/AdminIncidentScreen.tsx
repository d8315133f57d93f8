import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { buildBookingReference } from '../../../../domain/booking';
import { PartyContacts } from '../../../components/admin/PartyContacts';
import { SubjectAuditLog } from '../../../components/admin/SubjectAuditLog';
import { TwoColumns } from '../../../components/admin/TwoColumns';
import { ChatExcerptView } from '../../../components/chat/ChatExcerptView';
import { Button } from '../../../components/ui/Button';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Page } from '../../../components/ui/Page';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useOperatorDocument } from '../../../hooks/admin/useOperatorDocument';
import { incidentText as text } from '../../../i18n/admin';
import { IncidentCard } from '../components/IncidentCard';
import { CloseIncidentSheet } from './CloseIncidentSheet';

function BookingLink({ bookingId }: { bookingId: string }) {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="calendar"
      title={text.booking(buildBookingReference(bookingId))}
      subtitle={text.bookingHint}
      onPress={() => navigation.navigate('AdminBooking', { bookingId }, { pop: true })}
    />
  );
}

export function AdminIncidentScreen({ route }: StaticScreenProps<{ incidentId: string }>) {
  const { incidentId } = route.params;
  const resource = useOperatorDocument('incidents', incidentId);
  const [isClosing, setIsClosing] = useState(false);
  const canClose = resource.data?.status === 'open' && resource.data.kind !== 'refundOwed';

  return (
    <Page
      wide
      title={text.title}
      footer={
        canClose && (
          <Button
            className="w-full max-w-column self-center"
            label={text.close}
            onPress={() => setIsClosing(true)}
          />
        )
      }
    >
      <ResourceView resource={resource}>
        {(incident) => (
          <TwoColumns
            first={
              <>
                <IncidentCard incident={incident} />
                {incident.bookingId !== null && <BookingLink bookingId={incident.bookingId} />}
                {incident.kind === 'chatReport' && <ChatExcerptView incident={incident} />}
              </>
            }
            second={
              <>
                <PartyContacts partyIds={incident} />
                <SubjectAuditLog subjectId={incidentId} />
              </>
            }
          />
        )}
      </ResourceView>
      {isClosing && (
        <CloseIncidentSheet incidentId={incidentId} onClose={() => setIsClosing(false)} />
      )}
    </Page>
  );
}
