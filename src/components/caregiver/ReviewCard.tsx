import { View } from 'react-native';

import { MAX_STARS, type PublicReview } from '../../../domain/review';
import { toDay } from '../../../domain/time';
import { caregiverProfileText } from '../../i18n/caregiverProfile';
import { commonText } from '../../i18n/common';
import { formatDay } from '../../i18n/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ExpandableText } from './ExpandableText';

export function ReviewCard({ review }: { review: PublicReview }) {
  return (
    <Card className="gap-2">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {review.authorName}
          </AppText>
          <AppText variant="detail" color="secondary">
            {commonText.services[review.service]} ·{' '}
            {formatDay(toDay(review.createdAt), 'MMMM yyyy')}
          </AppText>
        </View>
        <View
          accessible
          role="img"
          aria-label={caregiverProfileText.reviews.stars(review.stars)}
          className="flex-row gap-0.5 pt-1"
        >
          {Array.from({ length: MAX_STARS }, (_, index) => (
            <Icon
              key={index}
              name={index < review.stars ? 'star' : 'star-outline'}
              size={15}
              color="star"
            />
          ))}
        </View>
      </View>
      {review.comment ? <ExpandableText variant="small" text={review.comment} /> : null}
    </Card>
  );
}
