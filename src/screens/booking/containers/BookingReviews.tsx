import { View } from 'react-native';

import type { Booking } from '../../../../domain/booking';
import { getPartyId, type Party } from '../../../../domain/party';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Section } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useListener } from '../../../hooks/useListener';
import { reviewText } from '../../../i18n/bookingFeedback';
import { createReviewSource } from '../../../services/bookings';

function PartyReview({
  booking,
  author,
  title,
}: {
  booking: Booking;
  author: Party;
  title: string;
}) {
  const resource = useListener(createReviewSource(booking.id, getPartyId(booking, author)));
  return (
    <ResourceView resource={resource} skeleton={<Skeleton rowCount={1} />}>
      {(review) =>
        review && (
          <Card className="gap-2">
            <View className="flex-row items-center gap-3">
              <AppText variant="bodyStrong" className="flex-1">
                {title}
              </AppText>
              <Chip tone="warning" icon="star" label={reviewText.starCount(review.stars)} />
            </View>
            {review.comment !== null && <AppText variant="small">{review.comment}</AppText>}
          </Card>
        )
      }
    </ResourceView>
  );
}

export function BookingReviews({ booking, party }: { booking: Booking; party: Party }) {
  return (
    <Section title={reviewText.sectionTitle}>
      {booking.reviewedBy.map((author) => (
        <PartyReview
          key={author}
          booking={booking}
          author={author}
          title={
            author === party ? reviewText.own : reviewText.byAuthor(booking[author].displayName)
          }
        />
      ))}
    </Section>
  );
}
