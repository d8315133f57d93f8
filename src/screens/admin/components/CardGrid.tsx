import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { getDocumentId, type ListedDocument } from '../../../services/admin';

interface CardGridProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

/** Two cards a row on a wide window, and one on a phone. */
export function CardGrid<Item extends ListedDocument>({ items, renderItem }: CardGridProps<Item>) {
  const widthClass = useIsWideLayout() ? 'w-1/2' : 'w-full';
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {items.map((item) => (
        <View key={getDocumentId(item)} className={`p-1.5 ${widthClass}`}>
          {renderItem(item)}
        </View>
      ))}
    </View>
  );
}
