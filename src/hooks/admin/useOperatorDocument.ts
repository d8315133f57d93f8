import type { CollectionName, Collections } from '../../../domain/collections';
import { AppError } from '../../../domain/errors';
import { createOperatorDocumentSource } from '../../services/admin';
import type { Resource } from '../resource';
import { useListener } from '../useListener';

const NOT_FOUND_ERROR = new AppError('notFound');

/** One live document that is never saved on the device. A missing one is a `notFound` error. */
export function useOperatorDocument<Name extends CollectionName>(
  name: Name,
  id: string,
): Resource<Collections[Name]> {
  const { data, error, ...listener } = useListener(createOperatorDocumentSource(name, id));
  return { ...listener, data: data ?? undefined, error: data === null ? NOT_FOUND_ERROR : error };
}
