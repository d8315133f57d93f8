import type { CaregiverProfile } from '../../../../domain/caregiver';
import { OperatorBookingRow } from '../../../components/admin/OperatorBookingRow';
import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Section } from '../../../components/ui/Section';
import { useListener } from '../../../hooks/useListener';
import { adminCaregiverText as text } from '../../../i18n/adminCaregivers';
import { createCaregiverOpenBookingsSource } from '../../../services/operatorSources';

export function OpenBookings({ profile }: { profile: CaregiverProfile }) {
  const openBookings = useListener(createCaregiverOpenBookingsSource(profile.userId));

  return (
    <Section title={text.openBookings}>
      <ResourceView resource={openBookings}>
        {(bookings) =>
          bookings.length === 0 ? (
            <AppText color="secondary">{text.noOpenBookings}</AppText>
          ) : (
            <>
              {profile.suspended && <Notice tone="warning" text={text.suspendedBookings} />}
              {bookings.map((booking) => (
                <OperatorBookingRow key={booking.id} booking={booking} />
              ))}
            </>
          )
        }
      </ResourceView>
    </Section>
  );
}
