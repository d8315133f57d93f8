import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { isTransientError } from '../../../../domain/errors';
import { MAX_PINNED_RESULTS } from '../../../../domain/search/pins';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Pill } from '../../../components/ui/Pill';
import { DataAgeLabel } from '../../../components/ui/ResourceView';
import { commonText } from '../../../i18n/common';
import { describeError } from '../../../i18n/errors';
import { searchText } from '../../../i18n/search';
import type { SearchResults } from './types';

const text = searchText.map;

function StatusCard({ message, children }: PropsWithChildren<{ message?: string }>) {
  return (
    <View
      aria-live="polite"
      className="max-w-full rounded-2xl border border-border bg-card px-4 py-3"
    >
      {message !== undefined && (
        <AppText variant="smallStrong" className="text-center">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

interface MapStatusProps {
  search: SearchResults;
  isLocatingArea: boolean;
  onShowList: (() => void) | null;
}

/** The loading, failed, outdated, empty and partial states, drawn over the map. */
export function MapStatus({ search, isLocatingArea, onShowList }: MapStatusProps) {
  const { data: page, error, updatedAt } = search;
  if (isLocatingArea || search.isLoadingMore || (!page && !error)) {
    return <StatusCard message={text.searching} />;
  }

  if (!page) {
    return (
      <StatusCard message={describeError(error)}>
        {isTransientError(error) && (
          <Button variant="text" size="compact" label={commonText.retry} onPress={search.retry} />
        )}
      </StatusCard>
    );
  }
  if (error && updatedAt !== null) {
    return (
      <StatusCard>
        <DataAgeLabel updatedAt={updatedAt} />
      </StatusCard>
    );
  }

  const shownCount = page.results.length;
  if (shownCount === 0) return onShowList && <Pill label={text.noResults} onPress={onShowList} />;
  if (page.totalCount > MAX_PINNED_RESULTS && shownCount >= MAX_PINNED_RESULTS) {
    return <StatusCard message={text.pinLimit(MAX_PINNED_RESULTS, page.totalCount)} />;
  }
  if (!page.nextCursor) return null;
  return (
    <Pill icon="add" label={text.showMore(shownCount, page.totalCount)} onPress={search.loadMore} />
  );
}
