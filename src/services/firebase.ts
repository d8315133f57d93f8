import { initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../../domain/contract/endpoint';
import { authPersistence } from './authPersistence';
import { getConfiguration } from './configuration';

interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
}

let clients: FirebaseClients | undefined;

function createClients(): FirebaseClients {
  const { firebase } = getConfiguration();
  if (!firebase) throw new Error('AppConfiguration.firebase is null');

  const app = initializeApp(firebase);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** Firestore is in `firestore.ts`, so that the web build loads it only after sign-in. */
export function getFirebaseClients(): FirebaseClients {
  return (clients ??= createClients());
}
