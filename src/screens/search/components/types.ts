import type { ReactElement } from 'react';

import type { SearchResult } from '../../../../domain/search/match';
import type { SearchPage } from '../../../../domain/search/search';
import type { Resource } from '../../../hooks/resource';

export interface SearchResults extends Resource<SearchPage> {
  /** Changes with the search, and stays the same across its pages and refreshes. */
  queryHash: string;
  isLoadingMore: boolean;
  /** Does nothing after the last page. */
  loadMore: () => void;
}

export type RenderResult = (result: SearchResult) => ReactElement;
