import { View } from 'react-native';

import type { Booking } from '../../../domain/booking';
import { useReviewForm } from '../../hooks/booking/useReviewForm';
import { useUserId } from '../../hooks/useCurrentUser';
import { reviewText } from '../../i18n/bookingFeedback';
import { getFirstName } from '../../i18n/bookingStatus';
import { commonText } from '../../i18n/common';
import { formatSchedule } from '../../i18n/schedule';
import { FormTextField } from '../form/FormTextField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { UserThumbnail } from '../ui/Thumbnail';
import { StarPicker } from './StarPicker';

/** A review in two taps: a star, then send. */
export function ReviewPrompt({ booking }: { booking: Booking }) {
  const counterpart = useUserId() === booking.ownerId ? booking.caregiver : booking.owner;
  const form = useReviewForm(booking.id);
  if (form.isSubmitted) return null;

  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <UserThumbnail url={counterpart.photoUrl} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{reviewText.question(getFirstName(counterpart))}</AppText>
          <AppText variant="small" color="secondary">
            {`${commonText.services[booking.service]} · ${formatSchedule(booking)}`}
          </AppText>
        </View>
      </View>
      <StarPicker value={form.stars} onChange={form.setStars} />
      {form.stars > 0 && (
        <>
          <FormTextField
            multiline
            control={form.control}
            name="comment"
            label={commonText.optional(reviewText.comment)}
            hint={reviewText.commentHint}
          />
          <Button
            label={reviewText.submit}
            isLoading={form.isSubmitting}
            onPress={form.submitReview}
          />
        </>
      )}
    </Card>
  );
}
