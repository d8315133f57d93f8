import type { StaticScreenProps } from '@react-navigation/native';
import { View } from 'react-native';

import { canReviewBooking } from '../../../../domain/booking';
import { AppError } from '../../../../domain/errors';
import { getOtherParty } from '../../../../domain/party';
import { BookingLoader, type BookingViewProps } from '../../../components/booking/BookingLoader';
import { BookingMessagePage } from '../../../components/booking/BookingMessagePage';
import { StarPicker } from '../../../components/booking/StarPicker';
import { FormTextField } from '../../../components/form/FormTextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Page } from '../../../components/ui/Page';
import { UserThumbnail } from '../../../components/ui/Thumbnail';
import { useBookingNavigation } from '../../../hooks/booking/useBookingNavigation';
import { useReviewForm } from '../../../hooks/booking/useReviewForm';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { reviewText } from '../../../i18n/bookingFeedback';
import { getFirstName } from '../../../i18n/bookingStatus';
import { formatServiceAndDogs } from '../../../i18n/bookingTitles';
import { commonText } from '../../../i18n/common';
import { describeError } from '../../../i18n/errors';

function describeRefusal({ booking, party }: BookingViewProps): { title: string; text: string } {
  if (booking.reviewedBy.includes(party)) {
    return { title: reviewText.doneTitle, text: describeError(new AppError('alreadyReviewed')) };
  }
  const text =
    booking.status === 'completed'
      ? describeError(new AppError('feedbackWindowClosed'))
      : reviewText.notCompleted;
  return { title: reviewText.closedTitle, text };
}

function ReviewPage(view: BookingViewProps) {
  const { booking, party, now } = view;
  const { exitToBooking } = useBookingNavigation();
  const form = useReviewForm(booking.id);
  const canReview = canReviewBooking(booking, party, now);
  const { allowLeaving } = useDiscardConfirmation(canReview && form.hasComment);
  const counterpart = booking[getOtherParty(party)];

  function leaveReview() {
    allowLeaving();
    exitToBooking(booking.id);
  }

  // The listener can report this review before the call that sent it returns.
  if (!canReview && !form.isSubmitting && !form.isSubmitted) {
    return (
      <BookingMessagePage
        bookingId={booking.id}
        pageTitle={reviewText.title}
        icon="star"
        {...describeRefusal(view)}
      />
    );
  }

  return (
    <Page
      title={reviewText.title}
      footer={
        <Button
          label={reviewText.submit}
          isLoading={form.isSubmitting}
          disabledReason={form.stars === 0 ? reviewText.starsRequired : null}
          onPress={() => form.submitReview(leaveReview)}
        />
      }
    >
      <View className="gap-2">
        <View className="items-center">
          <UserThumbnail url={counterpart.photoUrl} size={88} />
        </View>
        <AppText role="heading" aria-level={2} variant="title" className="text-center">
          {reviewText.question(getFirstName(counterpart))}
        </AppText>
        <AppText color="secondary" className="text-center">
          {formatServiceAndDogs(booking)}
        </AppText>
      </View>
      <StarPicker value={form.stars} onChange={form.setStars} />
      <FormTextField
        multiline
        control={form.control}
        name="comment"
        label={commonText.optional(reviewText.comment)}
        hint={reviewText.commentHint}
      />
    </Page>
  );
}

export function ReviewScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  return (
    <BookingLoader bookingId={route.params.bookingId} title={reviewText.title} page={ReviewPage} />
  );
}
