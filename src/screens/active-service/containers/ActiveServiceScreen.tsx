import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import type { Booking } from '../../../../domain/booking';
import { getEffectiveStatus } from '../../../../domain/transitions';
import { CareCardView } from '../../../components/booking/CareCardView';
import { SupportButton } from '../../../components/SupportButton';
import { InactiveService } from '../../../components/tracking/InactiveService';
import { LiveServiceLink } from '../../../components/tracking/LiveServiceLink';
import { ServiceFeed } from '../../../components/tracking/ServiceFeed';
import { ServicePage } from '../../../components/tracking/ServicePage';
import { UnsentUpdates } from '../../../components/tracking/UnsentUpdates';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useBooking } from '../../../hooks/booking/useBooking';
import { useUnsentItems } from '../../../hooks/tracking/useUnsentItems';
import { useUserId } from '../../../hooks/useCurrentUser';
import { useServerTime } from '../../../hooks/useServerTime';
import { activeServiceText as text } from '../../../i18n/activeService';
import { trackingText } from '../../../i18n/tracking';
import { useAppSelector } from '../../../store/hooks';
import { ServiceCountdown } from '../components/ServiceCountdown';
import { EndButton } from './EndButton';
import { LocationSharing } from './LocationSharing';
import { QuickUpdates } from './QuickUpdates';
import { StartButton } from './StartButton';

export function ActiveServiceScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  const { bookingId } = route.params;
  const navigation = useNavigation();
  const resource = useBooking(bookingId);
  const userId = useUserId();
  const now = useServerTime();
  const isEndQueued = useAppSelector((state) => state.tracking.endedBookingIds.includes(bookingId));
  const unsentItems = useUnsentItems(bookingId);

  function renderFooter(booking: Booking) {
    if (booking.caregiverId !== userId) return null;
    const status = getEffectiveStatus(booking, now);
    if (status === 'paid') return <StartButton booking={booking} now={now} />;
    return status === 'active' && !isEndQueued ? <EndButton booking={booking} /> : null;
  }

  function renderContent(booking: Booking) {
    const status = getEffectiveStatus(booking, now);
    const isCaregiver = booking.caregiverId === userId;
    const ownerName = booking.owner.displayName;

    if (status === 'active' && !isCaregiver) return <LiveServiceLink booking={booking} />;
    if (!isCaregiver || (status !== 'paid' && status !== 'active')) {
      return (
        <>
          <InactiveService bookingId={bookingId} status={status} />
          <UnsentUpdates items={unsentItems} />
        </>
      );
    }
    if (isEndQueued) {
      return (
        <>
          <EmptyState
            icon="checkmark-circle"
            title={text.endQueuedTitle}
            text={text.endQueuedText(ownerName)}
          />
          <UnsentUpdates items={unsentItems} />
        </>
      );
    }

    return (
      <>
        <ServiceCountdown booking={booking} />
        {status === 'paid' ? (
          <Notice icon="navigate" text={text.startHint(ownerName)} />
        ) : (
          <>
            <QuickUpdates bookingId={bookingId} />
            <LocationSharing booking={booking} />
          </>
        )}
        <Section title={text.careCardTitle}>
          <CareCardView bookingId={bookingId} />
        </Section>
        {status === 'active' && <ServiceFeed booking={booking} />}
        <LinkRow
          icon="calendar"
          title={trackingText.openBooking}
          subtitle={text.bookingHint}
          onPress={() => navigation.navigate('Booking', { bookingId }, { pop: true })}
        />
        <SupportButton booking={booking} />
      </>
    );
  }

  return (
    <ServicePage
      key={bookingId}
      title={trackingText.titles.activeService}
      resource={resource}
      footer={resource.data && renderFooter(resource.data)}
    >
      {renderContent}
    </ServicePage>
  );
}
