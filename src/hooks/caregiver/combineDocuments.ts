import { AppError } from '../../../domain/errors';
import type { Resource } from '../resource';

const NOT_FOUND_ERROR = new AppError('notFound');

/** Joins document listeners into one resource, which has data once every document has loaded. */
export function combineDocuments<Documents extends object>(resources: {
  [Name in keyof Documents]: Resource<Documents[Name] | null>;
}): Resource<Documents> {
  const entries = Object.entries<Resource<unknown>>(resources);
  const parts = entries.map(([, resource]) => resource);
  const isLoaded = parts.every(({ data }) => data);
  const isMissing = parts.some(({ data }) => data === null);
  const documents = Object.fromEntries(entries.map(([name, { data }]) => [name, data]));

  return {
    data: isLoaded ? (documents as Documents) : undefined,
    error: parts.find(({ error }) => error)?.error ?? (isMissing ? NOT_FOUND_ERROR : null),
    updatedAt: isLoaded ? Math.min(...parts.map(({ updatedAt }) => updatedAt ?? Infinity)) : null,
    retry: () => parts.forEach(({ retry }) => retry()),
  };
}
