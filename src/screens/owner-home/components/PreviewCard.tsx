import { View } from 'react-native';

import type { CaregiverPreview } from '../../../../domain/search/preview';
import { CaregiverPhoto } from '../../../components/search/CaregiverPhoto';
import { FavoriteButton } from '../../../components/search/FavoriteButton';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { describeRating, RatingLabel } from '../../../components/ui/RatingLabel';
import { Touchable } from '../../../components/ui/Touchable';
import { commonText } from '../../../i18n/common';
import { formatDistance, formatMoneyShort } from '../../../i18n/format';
import { ownerHomeText } from '../../../i18n/ownerHome';
import { formatShortArea, searchText } from '../../../i18n/search';

interface PreviewCardProps {
  preview: CaregiverPreview;
  isFavorite: boolean;
  onOpen: () => void;
  onToggleFavorite: () => void;
}

export function PreviewCard({ preview, isFavorite, onOpen, onToggleFavorite }: PreviewCardProps) {
  const { caregiver, service } = preview;
  const distance = formatDistance(preview.distanceM);
  const price = formatMoneyShort(preview.totalCents);
  const unit = commonText.serviceUnits[service];
  const description = [
    caregiver.displayName,
    searchText.results.verified,
    describeRating(caregiver),
    searchText.results.distance(distance),
    `${ownerHomeText.from} ${price} ${unit}`,
  ].join(', ');

  return (
    <View className="w-52 overflow-hidden rounded-2xl border border-border bg-card">
      <Touchable aria-label={description} onPress={() => onOpen()}>
        <CaregiverPhoto caregiver={caregiver} service={service} className="h-36" />
        <View className="gap-0.5 p-3">
          <View className="flex-row items-center gap-1">
            <AppText variant="bodyStrong" numberOfLines={1} className="shrink">
              {caregiver.displayName}
            </AppText>
            <Icon name="shield-checkmark" size={15} color="brand" />
          </View>
          <RatingLabel rating={caregiver} />
          <AppText variant="small" color="secondary" numberOfLines={1}>
            {`${distance} · ${formatShortArea(caregiver)}`}
          </AppText>
          <AppText variant="detail" color="secondary" className="leading-6">
            {`${ownerHomeText.from} `}
            <AppText variant="bodyStrong">{price}</AppText>
            {` ${unit}`}
          </AppText>
        </View>
      </Touchable>
      <View className="absolute right-1.5 top-1.5">
        <FavoriteButton
          variant="floating"
          isFavorite={isFavorite}
          displayName={caregiver.displayName}
          onPress={onToggleFavorite}
        />
      </View>
    </View>
  );
}
