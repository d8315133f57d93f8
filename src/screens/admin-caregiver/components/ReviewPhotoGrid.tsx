import { useState } from 'react';
import { View } from 'react-native';

import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { Chip } from '../../../components/ui/Chip';
import { MediaImage } from '../../../components/ui/MediaImage';
import { Touchable } from '../../../components/ui/Touchable';

interface ReviewPhoto {
  url: string;
  label: string;
  caption?: string;
}

/** Uncropped photos in two columns. A tap opens one full screen. */
export function ReviewPhotoGrid({ photos }: { photos: ReviewPhoto[] }) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map(({ url, label, caption }, index) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => setViewerIndex(index)}
          className="w-1/2 gap-1.5 p-1"
        >
          <MediaImage url={url} contentFit="contain" className="aspect-square rounded-xl" />
          {caption !== undefined && <Chip label={caption} />}
        </Touchable>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
