import { SECOND_MS } from '../../../../domain/time';
import { Button } from '../../../components/ui/Button';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useServerTime } from '../../../hooks/useServerTime';
import { useToast } from '../../../hooks/useToast';
import { signInText } from '../../../i18n/signIn';
import { codeRequested, type CodeRequest } from '../../../store/account/signIn';
import { useAppDispatch } from '../../../store/hooks';

const text = signInText.code;

interface ResendCodeButtonProps {
  request: CodeRequest;
  onResent: () => void;
}

export function ResendCodeButton({ request, onResent }: ResendCodeButtonProps) {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const remainingSeconds = Math.ceil((request.resendAt - useServerTime(SECOND_MS)) / SECOND_MS);

  const requestCode = useActionMutation('accounts.requestCode', {
    onSuccess(newRequest) {
      dispatch(codeRequested(newRequest));
      showToast({ text: text.resent });
      onResent();
    },
  });

  return (
    <Button
      variant="secondary"
      size="compact"
      icon="refresh"
      label={text.resend}
      isLoading={requestCode.isPending}
      disabledReason={remainingSeconds > 0 ? text.resendCountdown(remainingSeconds) : null}
      onPress={() => requestCode.mutate({ address: request.address })}
    />
  );
}
