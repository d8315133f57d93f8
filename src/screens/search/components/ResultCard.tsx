import { View } from 'react-native';

import { isStay, type Schedule } from '../../../../domain/schedule';
import type { SearchResult } from '../../../../domain/search/match';
import { CaregiverPhoto } from '../../../components/search/CaregiverPhoto';
import { FavoriteButton } from '../../../components/search/FavoriteButton';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { describeRating, RatingLabel } from '../../../components/ui/RatingLabel';
import { Touchable } from '../../../components/ui/Touchable';
import { caregiverProfileText } from '../../../i18n/caregiverProfile';
import { formatDistance, formatMoneyShort } from '../../../i18n/format';
import { formatShortArea, searchText } from '../../../i18n/search';
import { ResultBadges } from './ResultBadges';
import type { ResultCardSize } from './types';

const text = searchText.results;

interface ResultCardProps {
  result: SearchResult;
  schedule: Schedule;
  size: ResultCardSize;
  isFavorite: boolean;
  isCompared: boolean;
  onOpen: () => void;
  onBook: () => void;
  onToggleFavorite: () => void;
  onToggleCompared: () => void;
}

export function ResultCard({
  result: { caregiver, distanceM, totalCents },
  schedule,
  size,
  isFavorite,
  isCompared,
  onOpen,
  onBook,
  onToggleFavorite,
  onToggleCompared,
}: ResultCardProps) {
  const name = caregiver.displayName;
  const distance = formatDistance(distanceM);
  const area = formatShortArea(caregiver);
  const total = formatMoneyShort(totalCents);
  const dogsAtHome = isStay(schedule.service)
    ? caregiverProfileText.badges.dogsAtHome(caregiver.dogsAtHome)
    : null;
  const description = [
    name,
    text.verified,
    describeRating(caregiver),
    text.distance(distance),
    area,
    dogsAtHome,
    `${total} ${text.total(schedule)}`,
  ]
    .filter(Boolean)
    .join(', ');

  // The padding makes up for the thinner border, so that selecting a card moves nothing.
  const borderClasses = isCompared ? 'border-2 border-brand' : 'border border-border p-px';

  return (
    <View className={`rounded-2xl bg-card ${borderClasses}`}>
      <Touchable aria-label={description} onPress={() => onOpen()} className="flex-row gap-3 p-3">
        <CaregiverPhoto
          caregiver={caregiver}
          service={schedule.service}
          className="w-[30%] rounded-xl"
        />
        <View className="flex-1 gap-0.5">
          <AppText variant="heading" numberOfLines={1} className="mr-8">
            {name}
          </AppText>
          <RatingLabel rating={caregiver} />
          <AppText variant="small" color="secondary" numberOfLines={1}>
            {`${distance} · ${area}`}
          </AppText>
          {size === 'full' && dogsAtHome !== null && (
            <AppText variant="small" color="secondary" numberOfLines={1}>
              {dogsAtHome}
            </AppText>
          )}
          {size === 'full' && <ResultBadges service={schedule.service} />}
        </View>
      </Touchable>
      <View className="absolute right-0.5 top-0.5">
        <FavoriteButton isFavorite={isFavorite} displayName={name} onPress={onToggleFavorite} />
      </View>

      <View className="mx-3 flex-row flex-wrap items-center justify-end border-t border-border py-2.5">
        <View aria-hidden className="grow">
          <AppText variant="heading">{total}</AppText>
          <AppText variant="detail" color="secondary" className="-mt-1">
            {text.total(schedule)}
          </AppText>
        </View>
        <View className="flex-row items-center">
          <Touchable
            role="checkbox"
            aria-label={text.compareCaregiver(name)}
            aria-checked={isCompared}
            onPress={() => onToggleCompared()}
            className="min-h-11 flex-row items-center gap-1 pr-2"
          >
            <Icon
              name={isCompared ? 'checkbox' : 'square-outline'}
              color={isCompared ? 'brand' : 'secondary'}
            />
            <AppText variant="detailStrong" color={isCompared ? 'brand' : 'secondary'}>
              {text.compare}
            </AppText>
          </Touchable>
          <Button
            size="compact"
            label={text.book}
            accessibilityLabel={text.bookCaregiver(name)}
            onPress={onBook}
          />
        </View>
      </View>
    </View>
  );
}
