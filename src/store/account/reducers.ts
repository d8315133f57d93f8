import { persistSlice } from '../persistence';
import { signInSlice } from './signIn';

export function createAccountReducers() {
  return { signIn: persistSlice(signInSlice, { version: 1 }) };
}
