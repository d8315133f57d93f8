import { AuditEntryRow } from '../../../components/admin/AuditEntryRow';
import { PagedList } from '../../../components/admin/PagedList';
import { EmptyState } from '../../../components/ui/EmptyState';
import { auditText } from '../../../i18n/admin';
import { createAuditLogQuery } from '../../../services/admin';
import { CardGrid } from '../components/CardGrid';

export function AuditLog() {
  return (
    <PagedList
      query={createAuditLogQuery()}
      emptyState={
        <EmptyState icon="document-text" title={auditText.emptyTitle} text={auditText.emptyText} />
      }
    >
      {(entries) => (
        <CardGrid
          items={entries}
          renderItem={(entry) => <AuditEntryRow entry={entry} showSubject />}
        />
      )}
    </PagedList>
  );
}
