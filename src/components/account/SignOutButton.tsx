import { useSignOut } from '../../hooks/account/useSignOut';
import { accountText } from '../../i18n/account';
import { Button, type ButtonProps } from '../ui/Button';

export function SignOutButton({ variant = 'text' }: Pick<ButtonProps, 'variant'>) {
  const { confirmAndSignOut, isSigningOut } = useSignOut();
  return (
    <Button
      variant={variant}
      size="compact"
      icon="log-out-outline"
      label={accountText.signOut.label}
      isLoading={isSigningOut}
      onPress={confirmAndSignOut}
    />
  );
}
