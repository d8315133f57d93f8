import type { ReactNode } from 'react';

import type { CaregiverDocuments } from '../../../domain/verification';
import { useOwnCaregiver } from '../../hooks/caregiver/useOwnCaregiver';
import { ErrorState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { Skeleton } from '../ui/Skeleton';

interface OwnCaregiverLoaderProps {
  title: string;
  /** Renders the whole page, so that a form can start from the loaded values. */
  children: (documents: CaregiverDocuments) => ReactNode;
}

/** Shows a loading or error page until the signed-in caregiver's documents have loaded. */
export function OwnCaregiverLoader({ title, children }: OwnCaregiverLoaderProps) {
  const { data, error, retry } = useOwnCaregiver();
  if (data) return children(data);
  return (
    <Page title={title}>{error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton />}</Page>
  );
}
