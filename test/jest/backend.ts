import { act } from '@testing-library/react-native';

import { AppError } from '../../domain/errors';

/** In place of a document or a query's results: the server has not answered yet. */
export const PENDING = Symbol('pending');

const snapshotEmitters = new Set();

/**
 * What component tests serve in place of Firebase. Set entries before rendering, or call
 * `emitSnapshots` afterwards. An `AppError` in place of data fails the listener.
 */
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

/** Sends the current entries of `backend` to every open listener. */
export function emitSnapshots() {
  return act(async () => snapshotEmitters.forEach((emitSnapshot) => emitSnapshot()));
}

function createSource(key, getData) {
  return {
    key,
    subscribe({ onData, onError }) {
      function emitSnapshot() {
        const data = getData();
        if (data instanceof AppError) onError(data);
        else if (data !== PENDING) onData(data);
      }
      emitSnapshot();
      snapshotEmitters.add(emitSnapshot);
      return () => snapshotEmitters.delete(emitSnapshot);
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
