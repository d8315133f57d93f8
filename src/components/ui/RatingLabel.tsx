import { View } from 'react-native';

import type { Rating } from '../../../domain/review';
import { commonText } from '../../i18n/common';
import { AppText } from './AppText';
import { Icon } from './Icon';

type RatingSummary = Pick<Rating, 'ratingAvg' | 'ratingCount'>;

export function describeRating({ ratingAvg, ratingCount }: RatingSummary): string {
  return ratingCount === 0
    ? commonText.rating.none
    : commonText.rating.describe(ratingAvg, ratingCount);
}

export function RatingLabel({ rating }: { rating: RatingSummary }) {
  const hasReviews = rating.ratingCount > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={describeRating(rating)}
      className="flex-row items-center gap-1"
    >
      <Icon name={hasReviews ? 'star' : 'star-outline'} size={15} color="star" />
      {hasReviews && <AppText variant="smallStrong">{rating.ratingAvg.toFixed(1)}</AppText>}
      <AppText variant="small" color="secondary">
        {hasReviews ? `(${rating.ratingCount})` : commonText.rating.none}
      </AppText>
    </View>
  );
}
