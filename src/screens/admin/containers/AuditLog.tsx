import { AuditEntryRow } from '../../../components/admin/AuditEntryRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { auditText } from '../../../i18n/admin';
import { createAuditPageSource } from '../../../services/admin';
import { PagedList } from './PagedList';

export function AuditLog() {
  return (
    <PagedList
      createSource={createAuditPageSource}
      renderItem={(entry) => <AuditEntryRow entry={entry} showSubject />}
      emptyState={
        <EmptyState icon="document-text" title={auditText.emptyTitle} text={auditText.emptyText} />
      }
    />
  );
}
