import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useController } from 'react-hook-form';

import type { ActionInput } from '../../../domain/contract';
import { reviewSchema } from '../../../domain/contract/bookings';
import { getErrorCode } from '../../../domain/errors';
import { reviewText } from '../../i18n/bookingFeedback';
import { describeError } from '../../i18n/errors';
import { callAction } from '../../services/actions';
import { useToast } from '../useToast';
import { useZodForm } from '../useZodForm';

/** Returns the text that tells the user the outcome. */
async function sendReview(input: ActionInput<'bookings.submitReview'>): Promise<string> {
  try {
    await callAction('bookings.submitReview', input);
    return reviewText.sent;
  } catch (error) {
    // After a double tap or a lost reply, an earlier review is stored and the form is finished.
    if (getErrorCode(error) === 'alreadyReviewed') return describeError(error);
    throw error;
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
    onSuccess(text) {
      showToast({ text });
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
