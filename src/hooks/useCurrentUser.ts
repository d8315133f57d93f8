import { createContext, useContext } from 'react';

import { getOtherParty, type Party } from '../../domain/party';
import type { User } from '../../domain/user';
import { useAppSelector } from '../store/hooks';

export const UserIdContext = createContext<string | null>(null);
export const CurrentUserContext = createContext<User | null>(null);

/** Available from sign-in on, also during profile setup. */
export function useUserId(): string {
  const userId = useContext(UserIdContext);
  if (!userId) throw new Error('useUserId requires a UserIdContext provider');
  return userId;
}

/** The signed-in user's profile, kept current by a listener. */
export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a CurrentUserContext provider');
  return user;
}

/** Whether the app shows the owner's tabs or the caregiver's. */
export function useMode(): Party {
  const { roles } = useCurrentUser();
  const preferredMode = useAppSelector((state) => state.session.preferredMode);
  return roles.includes(preferredMode) ? preferredMode : getOtherParty(preferredMode);
}

export function useIsOperator(): boolean {
  return useCurrentUser().roles.includes('operator');
}

export function useIsCaregiver(): boolean {
  return useCurrentUser().roles.includes('caregiver');
}
