import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { callAction } from '../../../services/actions';
import { signInWithToken } from '../../../services/auth';

/** Exchanges a code for a session. `SessionGate` replaces the screen once it succeeds. */
export function useCodeSignIn(address: string) {
  // A code works once, so a retry after a failed Firebase sign-in reuses its token.
  const verifiedRef = useRef<{ code: string; customToken: string }>(null);

  return useMutation({
    async mutationFn(code: string) {
      if (verifiedRef.current?.code !== code) {
        const { customToken } = await callAction('accounts.verifyCode', { address, code });
        verifiedRef.current = { code, customToken };
      }
      await signInWithToken(verifiedRef.current.customToken);
    },
  });
}
