import type { CaregiverProfile } from '../../../domain/caregiver';
import { useCaregiverReviews } from '../../hooks/caregiver/useCaregiverReviews';
import { caregiverProfileText } from '../../i18n/caregiverProfile';
import { commonText } from '../../i18n/common';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { RatingDistribution } from './RatingDistribution';
import { ReviewCard } from './ReviewCard';

export function CaregiverReviews({ profile }: { profile: CaregiverProfile }) {
  const reviews = useCaregiverReviews(profile.userId);
  return (
    <>
      <RatingDistribution rating={profile} />
      {reviews.isPending && <Skeleton rowCount={1} />}
      {reviews.data?.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      <ErrorNotice error={reviews.error} />
      {(reviews.hasNextPage || reviews.isError) && (
        <Button
          variant="secondary"
          size="compact"
          label={reviews.isError ? commonText.retry : caregiverProfileText.reviews.showMore}
          isLoading={reviews.isFetching}
          onPress={reviews.hasNextPage ? reviews.fetchNextPage : reviews.refetch}
        />
      )}
    </>
  );
}
