import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/ui/Button';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useConfirm } from '../../../hooks/useConfirm';
import { setupText as text } from '../../../i18n/caregiverSetup';

/** Withdraws the draft home, then opens the services step if walks are still switched off. */
export function WithdrawHomeButton({ offersWalks }: { offersWalks: boolean }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const withdrawal = useActionMutation('caregivers.withdrawHome', {
    onSuccess() {
      if (!offersWalks && navigation.isFocused()) navigation.navigate('SetupServices');
    },
  });

  async function withdrawHome() {
    if (await requestConfirmation(text.withdrawHomeConfirmation)) withdrawal.mutate({});
  }

  return (
    <Button
      variant="text"
      size="compact"
      label={text.withdrawHome}
      isLoading={withdrawal.isPending}
      onPress={withdrawHome}
    />
  );
}
