import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../../../../domain/booking';
import { getEffectiveStatus } from '../../../../domain/transitions';
import { IncidentRow } from '../../../components/admin/IncidentRow';
import { PagedList } from '../../../components/admin/PagedList';
import { PartyContacts } from '../../../components/admin/PartyContacts';
import { SubjectAuditLog } from '../../../components/admin/SubjectAuditLog';
import { TwoColumns } from '../../../components/admin/TwoColumns';
import { BookingTimeline } from '../../../components/booking/BookingTimeline';
import { QuotePriceCard } from '../../../components/booking/QuotePriceCard';
import { LiveServiceLink } from '../../../components/tracking/LiveServiceLink';
import { AppText } from '../../../components/ui/AppText';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Section } from '../../../components/ui/Section';
import { useServerTime } from '../../../hooks/useServerTime';
import { adminBookingText as text } from '../../../i18n/admin';
import { createMatchQuery } from '../../../services/admin';
import { BookingOverview } from '../components/BookingOverview';
import { PaymentCard } from '../components/PaymentCard';

function ServiceReportLink({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  if (getEffectiveStatus(booking, useServerTime()) !== 'completed') return null;
  return (
    <LinkRow
      icon="map"
      title={text.openReport}
      subtitle={text.openReportHint}
      onPress={() => navigation.navigate('ServiceReport', { bookingId: booking.id })}
    />
  );
}

function Incidents({ bookingId }: { bookingId: string }) {
  return (
    <PagedList
      query={createMatchQuery('incidents', 'bookingId', bookingId)}
      emptyState={null}
      skeletonRowCount={1}
    >
      {(incidents) => (
        <Section title={text.incidents}>
          {incidents.map((incident) => (
            <IncidentRow key={incident.id} incident={incident} />
          ))}
        </Section>
      )}
    </PagedList>
  );
}

function Payments({ bookingId }: { bookingId: string }) {
  return (
    <Section title={text.payments}>
      <PagedList
        query={createMatchQuery('payments', 'bookingId', bookingId)}
        emptyState={<AppText color="secondary">{text.noPayments}</AppText>}
        skeletonRowCount={1}
      >
        {(payments) =>
          payments.map((payment) => <PaymentCard key={payment.id} payment={payment} />)
        }
      </PagedList>
    </Section>
  );
}

export function BookingRecords({ booking }: { booking: Booking }) {
  return (
    <TwoColumns
      first={
        <>
          <BookingOverview booking={booking} />
          <LiveServiceLink booking={booking} />
          <ServiceReportLink booking={booking} />
          <Incidents bookingId={booking.id} />
          <PartyContacts partyIds={booking} />
        </>
      }
      second={
        <>
          <Payments bookingId={booking.id} />
          <Section title={text.price}>
            <QuotePriceCard quote={booking} />
          </Section>
          <Section title={text.timeline}>
            <BookingTimeline booking={booking} />
          </Section>
          <SubjectAuditLog subjectId={booking.id} />
        </>
      }
    />
  );
}
