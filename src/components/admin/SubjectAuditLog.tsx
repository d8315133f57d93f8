import { useListener } from '../../hooks/useListener';
import { auditText } from '../../i18n/admin';
import { createMatchSource } from '../../services/admin';
import { Section } from '../ui/Section';
import { AuditEntryRow } from './AuditEntryRow';

/** The operators' decisions about one user, booking or incident. Renders nothing without any. */
export function SubjectAuditLog({ subjectId }: { subjectId: string }) {
  const { data: entries } = useListener(createMatchSource('auditLog', 'subjectId', subjectId));
  if (!entries?.length) return null;

  return (
    <Section title={auditText.title}>
      {entries.map((entry) => (
        <AuditEntryRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
