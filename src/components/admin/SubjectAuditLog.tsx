import { auditText } from '../../i18n/admin';
import { createMatchQuery } from '../../services/admin';
import { Section } from '../ui/Section';
import { AuditEntryRow } from './AuditEntryRow';
import { PagedList } from './PagedList';

/** The operators' decisions about one user, booking or incident. Renders nothing without any. */
export function SubjectAuditLog({ subjectId }: { subjectId: string }) {
  return (
    <PagedList
      query={createMatchQuery('auditLog', 'subjectId', subjectId)}
      emptyState={null}
      skeletonRowCount={1}
    >
      {(entries) => (
        <Section title={auditText.title}>
          {entries.map((entry) => (
            <AuditEntryRow key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
    </PagedList>
  );
}
