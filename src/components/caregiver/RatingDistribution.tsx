import { View } from 'react-native';

import { MAX_STARS, type Rating } from '../../../domain/review';
import { caregiverProfileText } from '../../i18n/caregiverProfile';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { describeRating } from '../ui/RatingLabel';

const text = caregiverProfileText.reviews;

function DistributionRow({ stars, rating }: { stars: number; rating: Rating }) {
  const count = rating.ratingDistribution[stars - 1] ?? 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`${text.stars(stars)}: ${text.count(count)}`}
      className="flex-row items-center gap-2"
    >
      <AppText variant="detailStrong" color="secondary">
        {stars}
      </AppText>
      <View className="h-2 flex-1 overflow-hidden rounded-full bg-muted">
        <View
          className="h-2 rounded-full bg-star"
          style={{ width: `${(100 * count) / rating.ratingCount}%` }}
        />
      </View>
      <AppText variant="detail" color="secondary" className="min-w-6 text-right">
        {count}
      </AppText>
    </View>
  );
}

/** `rating` must hold at least one review. */
export function RatingDistribution({ rating }: { rating: Rating }) {
  return (
    <Card className="flex-row items-center gap-5">
      <View accessible role="img" aria-label={describeRating(rating)} className="items-center">
        <Icon name="star" size={26} color="star" />
        <AppText variant="title">{rating.ratingAvg.toFixed(1)}</AppText>
        <AppText variant="detail" color="secondary">
          {text.count(rating.ratingCount)}
        </AppText>
      </View>
      <View className="flex-1 gap-0.5">
        {Array.from({ length: MAX_STARS }, (_, index) => (
          <DistributionRow key={index} stars={MAX_STARS - index} rating={rating} />
        ))}
      </View>
    </Card>
  );
}
