import type { ReactElement } from 'react';

import type { SearchResult } from '../../../../domain/search/match';
import type { SearchPage } from '../../../../domain/search/search';
import type { Resource } from '../../../hooks/resource';

export interface SearchResults extends Resource<SearchPage> {
  /** Changes with the search, and stays the same across its pages and refreshes. */
  queryHash: string;
  /** Resolves once the loaded pages have been requested again. Never rejects. */
  refresh: () => Promise<unknown>;
  isLoadingMore: boolean;
  /** Does nothing after the last page. */
  loadMore: () => void;
}

/** A compact card leaves more of the map in view. */
export type ResultCardSize = 'full' | 'compact';

export type RenderResult = (result: SearchResult, size: ResultCardSize) => ReactElement;
