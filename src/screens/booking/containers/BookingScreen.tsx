import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { hasCareCardAccess } from '../../../../domain/bookingFlow/careCardAccess';
import { getEffectiveStatus } from '../../../../domain/transitions';
import { BookingLoader, type BookingPageProps } from '../../../components/booking/BookingLoader';
import { BookingTimeline } from '../../../components/booking/BookingTimeline';
import { CareCardView } from '../../../components/booking/CareCardView';
import { RefundDeadlines } from '../../../components/booking/RefundPolicy';
import { LiveServiceLink } from '../../../components/tracking/LiveServiceLink';
import { ServiceFeed } from '../../../components/tracking/ServiceFeed';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Page } from '../../../components/ui/Page';
import { DataAgeLabel } from '../../../components/ui/ResourceView';
import { Section } from '../../../components/ui/Section';
import { useOpenThread } from '../../../hooks/chat/useOpenThread';
import { bookingText } from '../../../i18n/booking';
import { careCardText } from '../../../i18n/bookingCare';
import { Earnings } from '../components/Earnings';
import { ProblemReports } from '../components/ProblemReports';
import { StatusCard } from '../components/StatusCard';
import { BookingFacts } from './BookingFacts';
import { BookingFooter } from './BookingFooter';
import { BookingReviews } from './BookingReviews';
import { Receipt } from './Receipt';
import { SecondaryActions } from './SecondaryActions';
import { useProblemReports } from './useProblemReports';

function BookingPage({ staleSince, ...view }: BookingPageProps) {
  const navigation = useNavigation();
  const openThread = useOpenThread();
  const { booking, party, now } = view;
  const { id: bookingId, caregiverId } = booking;
  const reports = useProblemReports(booking, party);
  const status = getEffectiveStatus(booking, now);
  const isOwner = party === 'owner';
  const openChat = () => openThread(booking, isOwner ? booking.caregiver : booking.owner);

  return (
    <Page
      title={bookingText.title}
      subtitle={booking.reference}
      footer={<BookingFooter {...view} reports={reports} onOpenChat={openChat} />}
    >
      {staleSince !== null && <DataAgeLabel updatedAt={staleSince} />}
      <LiveServiceLink booking={booking} />
      <StatusCard
        {...view}
        onOpenChat={openChat}
        onOpenProfile={() => navigation.navigate('Caregiver', { caregiverId })}
      />
      <ProblemReports reports={reports} />
      {status === 'completed' && (
        <LinkRow
          icon="document-text"
          title={bookingText.serviceReport}
          subtitle={bookingText.serviceReportHint}
          onPress={() => navigation.navigate('ServiceReport', { bookingId })}
        />
      )}
      <ServiceFeed booking={booking} />
      <BookingFacts {...view} />
      {booking.reviewedBy.length > 0 && <BookingReviews booking={booking} />}
      {hasCareCardAccess(booking, now) && (
        <Section title={careCardText.title}>
          <CareCardView bookingId={bookingId} />
        </Section>
      )}
      {isOwner ? <Receipt booking={booking} /> : <Earnings booking={booking} status={status} />}
      {isOwner && status === 'paid' && <RefundDeadlines quote={booking} now={now} />}
      <Section title={bookingText.timeline}>
        <BookingTimeline booking={booking} />
      </Section>
      <SecondaryActions {...view} />
    </Page>
  );
}

export function BookingScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  return (
    <BookingLoader
      bookingId={route.params.bookingId}
      title={bookingText.title}
      page={BookingPage}
    />
  );
}
