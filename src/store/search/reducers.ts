import { persistSlice } from '../persistence';
import { searchSlice } from './slice';

export function createSearchReducers() {
  return { search: persistSlice(searchSlice, { version: 1 }) };
}
