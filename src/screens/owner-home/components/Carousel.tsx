import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useIsWideLayout } from '../../../hooks/useIsWideLayout';

interface CarouselProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A row of cards that scrolls sideways, under the page's gutters. */
export function Carousel<Item>({ items, getKey, renderItem }: CarouselProps<Item>) {
  // A mouse cannot swipe, so a wide window keeps the scrollbar.
  const isWide = useIsWideLayout();
  return (
    <View className="-mx-5">
      <FlatList
        horizontal
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        showsHorizontalScrollIndicator={isWide}
        contentContainerClassName="gap-3 px-5"
      />
    </View>
  );
}
