import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { getErrorCode } from '../../../../domain/errors';
import { OutsideAreaState } from '../../../components/search/OutsideAreaState';
import { ResourceView } from '../../../components/ui/ResourceView';
import { Skeleton } from '../../../components/ui/Skeleton';
import { NoResultsState } from './NoResultsState';
import type { SearchResults } from './types';

interface ResultListFallbackProps extends Omit<
  ComponentProps<typeof NoResultsState>,
  'suggestions'
> {
  search: SearchResults;
  notices: ReactNode;
}

/** Takes the list's place while it is loading, has failed or is empty. */
export function ResultListFallback({ search, notices, ...emptyProps }: ResultListFallbackProps) {
  return (
    <ScrollView tabIndex={0}>
      <View className="px-5 pb-5">
        {getErrorCode(search.error) === 'outsideServiceArea' ? (
          <OutsideAreaState onEditLocation={emptyProps.onEditLocation} />
        ) : (
          <ResourceView resource={search} skeleton={<Skeleton rowCount={5} />}>
            {({ suggestions }) => (
              <>
                <NoResultsState suggestions={suggestions} {...emptyProps} />
                {notices}
              </>
            )}
          </ResourceView>
        )}
      </View>
    </ScrollView>
  );
}
