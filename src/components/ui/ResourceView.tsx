import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Instant } from '../../../domain/time';
import type { Resource } from '../../hooks/resource';
import { useServerTime } from '../../hooks/useServerTime';
import { commonText } from '../../i18n/common';
import { AppText } from './AppText';
import { ErrorState } from './EmptyState';
import { Icon } from './Icon';
import { Skeleton } from './Skeleton';

/** True inside a `ResourceView` that already shows its data's age. */
const IsAgeShownContext = createContext(false);

export function DataAgeLabel({
  updatedAt,
  className = '',
}: {
  updatedAt: Instant;
  className?: string;
}) {
  const now = useServerTime();
  const isAgeShownAbove = useContext(IsAgeShownContext);
  if (isAgeShownAbove) return null;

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
  const isAgeShownAbove = useContext(IsAgeShownContext);
  const isStale = Boolean(error) && updatedAt !== null;

  if (data === undefined) {
    return (
      <View className={padded ? 'p-5' : ''}>
        {error ? <ErrorState error={error} onRetry={retry} /> : skeleton}
      </View>
    );
  }
  return (
    <>
      {isStale && <DataAgeLabel updatedAt={updatedAt} className={padded ? 'pt-3' : ''} />}
      <IsAgeShownContext value={isAgeShownAbove || isStale}>{children(data)}</IsAgeShownContext>
    </>
  );
}
