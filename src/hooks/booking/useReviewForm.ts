import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useController } from 'react-hook-form';

import type { ActionInput } from '../../../domain/contract';
import { reviewSchema } from '../../../domain/contract/bookings';
import { getErrorCode } from '../../../domain/errors';
import { reviewText } from '../../i18n/bookingFeedback';
import { callAction } from '../../services/actions';
import { useToast } from '../useToast';
import { useZodForm } from '../useZodForm';

async function sendReview(input: ActionInput<'bookings.submitReview'>): Promise<void> {
  try {
    await callAction('bookings.submitReview', input);
  } catch (error) {
    // After a double tap or a lost reply, the earlier call has stored the review.
    if (getErrorCode(error) !== 'alreadyReviewed') throw error;
  }
}

/** `stars` is 0 until the user picks one. */
export function useReviewForm(bookingId: string) {
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const { control, handleSubmit, formState } = useZodForm(reviewSchema, { stars: 0, comment: '' });
  const { field: starsField } = useController({ control, name: 'stars' });

  const submission = useMutation({
    mutationFn: sendReview,
    onSuccess() {
      showToast({ text: reviewText.sent });
      void queryClient.invalidateQueries({ queryKey: ['caregivers.getPublicProfile'] });
      void queryClient.invalidateQueries({ queryKey: ['caregivers.listReviews'] });
    },
  });

  return {
    control,
    stars: starsField.value,
    setStars: starsField.onChange,
    hasComment: Boolean(formState.dirtyFields.comment),
    isSubmitting: submission.isPending,
    isSubmitted: submission.isSuccess,
    submitReview(onSuccess?: () => void): void {
      void handleSubmit((review) => submission.mutate({ bookingId, ...review }, { onSuccess }))();
    },
  };
}
