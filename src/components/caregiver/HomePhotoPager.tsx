import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { caregiverProfileText as text, homeText } from '../../i18n/caregiverProfile';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { MediaImage } from '../ui/MediaImage';
import { Touchable } from '../ui/Touchable';

/** Swipes through the home's photos. A tap opens them full screen. */
export function HomePhotoPager({ photoUrls }: { photoUrls: string[] }) {
  // A mouse cannot swipe, so a wide window also has buttons.
  const isWide = useIsWideLayout();
  const scrollView = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  function scrollByPages(pageCount: number) {
    const index = (pageIndex + pageCount + photoUrls.length) % photoUrls.length;
    scrollView.current?.scrollTo({ x: index * size.width });
  }

  return (
    <View
      className="justify-center overflow-hidden rounded-2xl bg-muted"
      style={{ aspectRatio: 3 / 2 }}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / Math.max(1, size.width)))
        }
      >
        {photoUrls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={homeText.photo(index + 1, photoUrls.length)}
            onPress={() => setViewerIndex(index)}
          >
            <MediaImage url={url} style={size} />
          </Touchable>
        ))}
      </ScrollView>

      {isWide && (
        <>
          <View className="absolute left-2">
            <IconButton
              variant="floating"
              icon="chevron-back"
              label={text.previousPhoto}
              onPress={() => scrollByPages(-1)}
            />
          </View>
          <View className="absolute right-2">
            <IconButton
              variant="floating"
              icon="chevron-forward"
              label={text.nextPhoto}
              onPress={() => scrollByPages(1)}
            />
          </View>
        </>
      )}
      <View aria-hidden className="absolute bottom-3 right-3">
        <Chip icon="images" label={`${pageIndex + 1} / ${photoUrls.length}`} />
      </View>

      {viewerIndex !== null && (
        <PhotoViewer
          photos={photoUrls.map((url) => ({ url }))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
