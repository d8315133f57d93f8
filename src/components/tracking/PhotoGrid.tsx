import { useState } from 'react';
import { View } from 'react-native';

import type { Instant } from '../../../domain/time';
import type { ServicePhoto } from '../../../domain/tracking/feed';
import { formatDateTime } from '../../i18n/format';
import { formatMoment, trackingText } from '../../i18n/tracking';
import { PhotoViewer } from '../photos/PhotoViewer';
import { AppText } from '../ui/AppText';
import { MediaImage } from '../ui/MediaImage';
import { Touchable } from '../ui/Touchable';

const COLUMN_COUNT = 3;

/** The newest photos share the first row, so that every later row is full. */
function getTileClasses(index: number, photoCount: number): string {
  const firstRowCount = photoCount % COLUMN_COUNT;
  if (index >= firstRowCount) return 'aspect-square w-1/3';
  return firstRowCount === 1 ? 'aspect-[4/3] w-full' : 'aspect-square w-1/2';
}

export function PhotoGrid({ photos, now }: { photos: ServicePhoto[]; now: Instant }) {
  // A copy of the list, so that a new photo does not shift the one being viewed.
  const [viewer, setViewer] = useState<{ photos: ServicePhoto[]; index: number } | null>(null);

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={trackingText.feed.openPhoto(formatMoment(photo.takenAt, now))}
          onPress={() => setViewer({ photos, index })}
          className={`p-1 ${getTileClasses(index, photos.length)}`}
        >
          <MediaImage url={photo.url} className="flex-1 rounded-xl" />
          <View className="absolute inset-x-2.5 bottom-2.5 items-start">
            <View className="rounded-xl bg-card px-2 py-0.5">
              <AppText variant="detailStrong">{formatMoment(photo.takenAt, now)}</AppText>
            </View>
          </View>
        </Touchable>
      ))}
      {viewer && (
        <PhotoViewer
          photos={viewer.photos.map(({ url, takenAt }) => ({
            url,
            title: formatDateTime(takenAt),
          }))}
          initialIndex={viewer.index}
          onClose={() => setViewer(null)}
        />
      )}
    </View>
  );
}
