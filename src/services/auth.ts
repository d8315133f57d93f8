import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { AppError } from '../../domain/errors';
import { getFirebaseClients } from './firebase';

export function subscribeToUserId(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getFirebaseClients().auth, (user) => onChange(user?.uid ?? null));
}

export async function signInWithToken(customToken: string): Promise<void> {
  try {
    await signInWithCustomToken(getFirebaseClients().auth, customToken);
  } catch (error) {
    const isNetworkFailure =
      error instanceof FirebaseError && error.code === 'auth/network-request-failed';
    throw isNetworkFailure ? new AppError('unreachable') : error;
  }
}

export function signOutOfFirebase(): Promise<void> {
  return signOut(getFirebaseClients().auth);
}

export async function getIdToken(): Promise<string> {
  const { auth } = getFirebaseClients();
  await auth.authStateReady();
  if (!auth.currentUser) throw new AppError('unauthenticated');
  return auth.currentUser.getIdToken();
}
