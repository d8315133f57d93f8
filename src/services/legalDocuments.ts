import { getConfiguration } from './configuration';

interface LegalDocument {
  kind: 'terms' | 'privacy';
  url: string;
}

/** Lists the documents whose URL is configured. */
export function listLegalDocuments(): LegalDocument[] {
  const { termsUrl, privacyUrl } = getConfiguration();
  const documents: LegalDocument[] = [];
  if (termsUrl) documents.push({ kind: 'terms', url: termsUrl });
  if (privacyUrl) documents.push({ kind: 'privacy', url: privacyUrl });
  return documents;
}
