import { ADDRESSES } from '../../dev/factories/addresses';
import type { UserClient } from '../../dev/factories/users';

/** Saves the account details that `createCaregiver` gives by default, with `changes`. */
export function updateCaregiverUser(caregiver: UserClient, changes) {
  return caregiver.call('accounts.updateProfile', {
    name: 'Mariana Ortega',
    phone: '55 8765 4321',
    photoUrl: null,
    home: ADDRESSES.narvarte,
    ...changes,
  });
}
