import { useActionQuery } from './useActionQuery';

/** Which features the server offers. It refetches on foreground, which also syncs the clock. */
export function useCapabilities() {
  return useActionQuery('accounts.getCapabilities', {});
}
