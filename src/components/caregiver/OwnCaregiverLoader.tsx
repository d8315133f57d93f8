import type { ReactNode } from 'react';

import type { CaregiverDocuments } from '../../../domain/verification';
import { useOwnCaregiver } from '../../hooks/caregiver/useOwnCaregiver';
import { ErrorState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { DataAgeLabel } from '../ui/ResourceView';
import { Skeleton } from '../ui/Skeleton';

interface OwnCaregiverLoaderProps {
  title: string;
  /**
   * Renders the whole page, so that a form can start from the loaded values. `dataAgeLabel` is
   * null while the documents are current.
   */
  children: (documents: CaregiverDocuments, dataAgeLabel: ReactNode) => ReactNode;
}

/** Shows a loading or error page until the signed-in caregiver's documents have loaded. */
export function OwnCaregiverLoader({ title, children }: OwnCaregiverLoaderProps) {
  const { data, error, updatedAt, retry } = useOwnCaregiver();
  if (data) {
    return children(data, error && updatedAt ? <DataAgeLabel updatedAt={updatedAt} /> : null);
  }
  return (
    <Page title={title}>{error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton />}</Page>
  );
}
