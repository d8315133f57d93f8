import { useState, type ReactNode } from 'react';

import { useListener } from '../../hooks/useListener';
import { ADMIN_PAGE_SIZE, type PagedQuery } from '../../services/admin';
import { ResourceView } from '../ui/ResourceView';
import { Skeleton } from '../ui/Skeleton';
import { PageControls } from './PageControls';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  emptyState: ReactNode;
  skeletonRowCount?: number;
  children: (items: Item[]) => ReactNode;
}

function CurrentPage<Item>({
  query,
  emptyState,
  skeletonRowCount,
  children,
}: PagedListProps<Item>) {
  const [cursors, setCursors] = useState<Item[]>([]);
  const page = useListener(query.createPageSource(cursors.at(-1)));
  const items = page.data?.slice(0, ADMIN_PAGE_SIZE) ?? [];

  const showPreviousPage = () => setCursors(cursors.slice(0, -1));
  const showNextPage = () => setCursors([...cursors, ...items.slice(-1)]);

  // Resolving the last item of a later page must not suggest that the whole list is empty.
  if (page.data?.length === 0 && cursors.length > 0) showPreviousPage();

  return (
    <>
      <ResourceView resource={page} skeleton={<Skeleton rowCount={skeletonRowCount} />}>
        {() => (items.length > 0 ? children(items) : emptyState)}
      </ResourceView>
      <PageControls
        pageIndex={cursors.length}
        hasNextPage={(page.data?.length ?? 0) > ADMIN_PAGE_SIZE}
        onPrevious={showPreviousPage}
        onNext={showNextPage}
      />
    </>
  );
}

/** One live page at a time. A different `query` starts at its first page. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  return <CurrentPage key={props.query.key} {...props} />;
}
