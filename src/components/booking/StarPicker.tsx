import { View } from 'react-native';

import { MAX_STARS } from '../../../domain/review';
import { reviewText } from '../../i18n/bookingFeedback';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const STAR_COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

export function StarPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}) {
  return (
    <View className="items-center">
      <View role="radiogroup" aria-label={reviewText.stars} className="flex-row">
        {STAR_COUNTS.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={reviewText.starCount(stars)}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            className="h-12 w-12 items-center justify-center"
          >
            {stars <= value ? (
              <Icon name="star" size={36} color="star" />
            ) : (
              <Icon name="star-outline" size={36} color="field-border" />
            )}
          </Touchable>
        ))}
      </View>
      {value > 0 && <AppText variant="smallStrong">{reviewText.starMeanings[value - 1]}</AppText>}
    </View>
  );
}
