import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { buildBookingReference } from '../../../../domain/booking';
import type { Incident } from '../../../../domain/incident';
import { DecisionBar } from '../../../components/admin/DecisionBar';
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

/** An owed refund closes only when the gateway confirms it. */
function canCloseIncident({ status, kind }: Incident): boolean {
  return status === 'open' && kind !== 'refundOwed';
}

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

  return (
    <Page
      wide
      title={text.title}
      footer={
        resource.data &&
        canCloseIncident(resource.data) && (
          <DecisionBar affectedUserIds={[resource.data.ownerId, resource.data.caregiverId]}>
            <Button className="grow" label={text.close} onPress={() => setIsClosing(true)} />
          </DecisionBar>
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
