import type { CaregiverProfile } from '../../../../domain/caregiver';
import { OperatorBookingRow } from '../../../components/admin/OperatorBookingRow';
import { PagedList } from '../../../components/admin/PagedList';
import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { adminCaregiverText as text } from '../../../i18n/adminCaregivers';
import { createOpenBookingsQuery } from '../../../services/admin';

export function OpenBookings({ profile }: { profile: CaregiverProfile }) {
  return (
    <Section title={text.openBookings}>
      <PagedList
        query={createOpenBookingsQuery(profile.userId)}
        emptyState={<AppText color="secondary">{text.noOpenBookings}</AppText>}
        skeletonRowCount={1}
      >
        {(bookings) => (
          <>
            {profile.suspended && <Notice tone="warning" text={text.suspendedBookings} />}
            {bookings.map((booking) => (
              <OperatorBookingRow key={booking.id} booking={booking} />
            ))}
          </>
        )}
      </PagedList>
    </Section>
  );
}
