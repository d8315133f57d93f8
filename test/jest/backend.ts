import { AppError } from '../../domain/errors';

/** What component tests serve in place of Firebase. Set entries before rendering. */
export const backend = {
  /** Handlers by action name. Any other action fails as unreachable. */
  actions: {},
  /** Data by `collection/id`. Any other document is missing. */
  documents: {},
  /** By collection: an array, or a function of the query key. Any other query is empty. */
  queries: {},
};

export function resetBackend() {
  Object.assign(backend, { actions: {}, documents: {}, queries: {} });
}

function createSource(key, getData) {
  return {
    key,
    subscribe({ onData }) {
      onData(getData());
      return () => {};
    },
  };
}

export const listenersMock = {
  createDocumentSource: (name, id) =>
    createSource(`${name}/${id}`, () => backend.documents[`${name}/${id}`] ?? null),
  createQuerySource: (name, queryKey) =>
    createSource(`${name}?${queryKey}`, () => {
      const results = backend.queries[name] ?? [];
      return typeof results === 'function' ? results(queryKey) : results;
    }),
};

export const actionsMock = {
  async callAction(action, input) {
    if (!backend.actions[action]) throw new AppError('unreachable');
    return backend.actions[action](input);
  },
};
