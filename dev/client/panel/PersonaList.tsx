import { useMutation } from '@tanstack/react-query';

import { LinkRow } from '../../../src/components/ui/LinkRow';
import { ErrorNotice } from '../../../src/components/ui/Notice';
import { Skeleton } from '../../../src/components/ui/Skeleton';
import { PERSONAS } from '../../seed/personas';
import { signInByMailbox } from './devTools';

export function PersonaList({ onSignedIn }: { onSignedIn: () => void }) {
  const signIn = useMutation({ mutationFn: signInByMailbox, onSuccess: onSignedIn });

  if (signIn.isPending) return <Skeleton rowCount={4} />;
  return (
    <>
      <ErrorNotice error={signIn.error} />
      {Object.values(PERSONAS).map(({ name, email, summary }) => (
        <LinkRow
          key={email}
          icon="log-in"
          title={`Entrar como ${name}`}
          subtitle={summary}
          onPress={() => signIn.mutate(email)}
        />
      ))}
    </>
  );
}
