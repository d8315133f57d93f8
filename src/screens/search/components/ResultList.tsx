import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SearchSort } from '../../../../domain/search/order';
import type { SearchPage } from '../../../../domain/search/search';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { ErrorNotice } from '../../../components/ui/Notice';
import { DataAgeLabel } from '../../../components/ui/ResourceView';
import { Touchable } from '../../../components/ui/Touchable';
import { commonText } from '../../../i18n/common';
import { searchText } from '../../../i18n/search';
import type { RenderResult, SearchResults } from './types';

interface ResultListProps {
  page: SearchPage;
  search: SearchResults;
  radiusKm: number;
  sort: SearchSort;
  notices: ReactNode;
  renderResult: RenderResult;
  onEditSort: () => void;
}

export function ResultList({
  page,
  search,
  radiusKm,
  sort,
  notices,
  renderResult,
  onEditSort,
}: ResultListProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sortLabel = searchText.sort.options[sort];

  function refreshResults() {
    setIsRefreshing(true);
    void search.refresh().then(() => setIsRefreshing(false));
  }

  const header = (
    <View className="px-5">
      {search.error && search.updatedAt !== null && (
        <DataAgeLabel updatedAt={search.updatedAt} className="pb-1" />
      )}
      {notices}
      <View className="flex-row items-center justify-between gap-3">
        <AppText
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="bodyStrong"
          className="shrink"
        >
          {searchText.results.count(page.totalCount, radiusKm)}
        </AppText>
        <Touchable
          aria-label={searchText.sort.edit(sortLabel)}
          onPress={() => onEditSort()}
          className="min-h-11 flex-row items-center gap-1"
        >
          <AppText variant="smallStrong" color="brand">
            {sortLabel}
          </AppText>
          <Icon name="chevron-down" size={16} color="brand" />
        </Touchable>
      </View>
    </View>
  );

  const footer = (
    <View className="gap-3 px-5 pb-5">
      {page.nextCursor && (
        <>
          <ErrorNotice error={search.error} />
          <Button
            variant="secondary"
            label={commonText.showMore}
            isLoading={search.isLoadingMore}
            onPress={search.loadMore}
          />
        </>
      )}
      <AppText variant="detail" color="secondary" className="text-center">
        {searchText.results.footnote}
      </AppText>
    </View>
  );

  return (
    <FlashList
      // A new search starts at the top.
      key={search.queryHash}
      data={page.results}
      keyExtractor={(result) => result.caregiver.caregiverId}
      renderItem={({ item }) => <View className="px-5 pb-3">{renderResult(item, 'full')}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // By default, a result that a refresh adds at the top would land above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshResults}
      onEndReached={search.error ? undefined : search.loadMore}
    />
  );
}
