import { useState, type ReactNode } from 'react';

import type { Cursor } from '../../../../domain/contract/action';
import type { Instant } from '../../../../domain/time';
import { ResourceView } from '../../../components/ui/ResourceView';
import { useListener } from '../../../hooks/useListener';
import { ADMIN_PAGE_SIZE } from '../../../services/admin';
import type { ListenerSource } from '../../../services/listeners';
import { CardGrid } from '../components/CardGrid';
import { PageControls } from '../components/PageControls';

interface PagedListProps<Item> {
  createSource: (cursor: Cursor) => ListenerSource<Item[]>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** One live page at a time. Give it a new `key` when its filter changes, to return to page one. */
export function PagedList<Item extends { id: string; createdAt: Instant }>({
  createSource,
  renderItem,
  emptyState,
}: PagedListProps<Item>) {
  const [cursors, setCursors] = useState<Cursor[]>([]);
  const page = useListener(createSource(cursors.at(-1) ?? null));

  const items = page.data?.slice(0, ADMIN_PAGE_SIZE) ?? [];
  function showNextPage() {
    const lastItem = items.at(-1);
    if (lastItem) setCursors([...cursors, { instant: lastItem.createdAt, id: lastItem.id }]);
  }

  return (
    <>
      <ResourceView resource={page}>
        {() => (items.length > 0 ? <CardGrid items={items} renderItem={renderItem} /> : emptyState)}
      </ResourceView>
      <PageControls
        pageIndex={cursors.length}
        hasNextPage={(page.data?.length ?? 0) > ADMIN_PAGE_SIZE}
        onPrevious={() => setCursors(cursors.slice(0, -1))}
        onNext={showNextPage}
      />
    </>
  );
}
