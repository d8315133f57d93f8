import { useQueryClient } from '@tanstack/react-query';
import { useController } from 'react-hook-form';

import { reviewSchema } from '../../../domain/contract/bookings';
import { reviewText } from '../../i18n/bookingFeedback';
import { useActionMutation } from '../useActionMutation';
import { useToast } from '../useToast';
import { useZodForm } from '../useZodForm';

/** `stars` is 0 until the user picks one. */
export function useReviewForm(bookingId: string) {
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const { control, handleSubmit, formState } = useZodForm(reviewSchema, { stars: 0, comment: '' });
  const { field: starsField } = useController({ control, name: 'stars' });

  const submission = useActionMutation('bookings.submitReview', {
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
