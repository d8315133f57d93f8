import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Instant } from '../../../domain/time';
import type { Resource } from '../../hooks/resource';
import { useServerTime } from '../../hooks/useServerTime';
import { commonText } from '../../i18n/common';
import { AppText } from './AppText';
import { ErrorState } from './EmptyState';
import { Icon } from './Icon';
import { Skeleton } from './Skeleton';

export function DataAgeLabel({
  updatedAt,
  className = '',
}: {
  updatedAt: Instant;
  className?: string;
}) {
  const now = useServerTime();
  return (
    <View className={`flex-row items-center justify-center gap-1.5 ${className}`}>
      <Icon name="time-outline" size={14} />
      <AppText variant="detail" color="secondary" className="shrink">
        {commonText.lastUpdate(now - updatedAt)}
      </AppText>
    </View>
  );
}

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton?: ReactNode;
  /** Pads the loading and error states, on a page whose layout is `fill`. */
  padded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, an error with retry, or the data, marked with its age if it is not current. */
export function ResourceView<Data>({
  resource,
  skeleton = <Skeleton />,
  padded,
  children,
}: ResourceViewProps<Data>) {
  const { data, error, updatedAt, retry } = resource;
  if (data === undefined) {
    return (
      <View className={padded ? 'p-5' : ''}>
        {error ? <ErrorState error={error} onRetry={retry} /> : skeleton}
      </View>
    );
  }
  return (
    <>
      {error && updatedAt !== null && (
        <DataAgeLabel updatedAt={updatedAt} className={padded ? 'pt-3' : ''} />
      )}
      {children(data)}
    </>
  );
}
