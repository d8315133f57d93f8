import { View } from 'react-native';

import type { Schedule, Service } from '../../../../domain/schedule';
import { AppText } from '../../../components/ui/AppText';
import { Icon, SERVICE_ICONS, type IconName } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { commonText } from '../../../i18n/common';
import { formatList } from '../../../i18n/format';
import { formatSchedule } from '../../../i18n/schedule';
import { searchText } from '../../../i18n/search';

const text = searchText.summary;

function SegmentText({ icon, caption, value }: { icon: IconName; caption: string; value: string }) {
  return (
    <>
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={13} color="brand" />
        <AppText variant="detail" color="secondary" numberOfLines={1} className="shrink">
          {caption}
        </AppText>
      </View>
      <AppText variant="smallStrong" numberOfLines={1}>
        {value}
      </AppText>
    </>
  );
}

interface SearchSummaryProps {
  service: Service;
  schedule: Schedule | null;
  dogNames: string[];
  locationLabel: string;
  isHome: boolean;
  onEditDraft: () => void;
  onEditLocation: () => void;
}

export function SearchSummary({
  service,
  schedule,
  dogNames,
  locationLabel,
  isHome,
  onEditDraft,
  onEditLocation,
}: SearchSummaryProps) {
  const care = `${commonText.services[service]} · ${formatList(dogNames) || text.fallbackDog}`;
  const dates = schedule ? formatSchedule(schedule) : text.chooseDates;

  return (
    <View className="max-w-column flex-row rounded-2xl bg-card">
      <Touchable
        aria-label={text.editDraft(`${care}, ${dates}`)}
        onPress={() => onEditDraft()}
        className="min-w-[45%] max-w-[64%] justify-center px-3.5 py-2.5"
      >
        <SegmentText icon={SERVICE_ICONS[service]} caption={care} value={dates} />
      </Touchable>
      <View className="my-2.5 w-px bg-border" />
      <Touchable
        aria-label={text.editLocation(locationLabel)}
        onPress={() => onEditLocation()}
        className="flex-1 justify-center px-3 py-2.5"
      >
        <SegmentText
          icon="location"
          caption={isHome ? text.nearHome : text.near}
          value={locationLabel}
        />
      </Touchable>
    </View>
  );
}
