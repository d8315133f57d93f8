import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ActionInput } from '../../../../domain/contract';
import { DecisionBar } from '../../../components/admin/DecisionBar';
import { ReasonSheet } from '../../../components/form/ReasonSheet';
import { Button } from '../../../components/ui/Button';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useConfirm } from '../../../hooks/useConfirm';
import { useToast } from '../../../hooks/useToast';
import { adminVerificationText as text } from '../../../i18n/adminCaregivers';

type DecisionButtonsProps = ActionInput<'admin.approveVerification'> & { hasHome: boolean };

export function DecisionButtons({ hasHome, ...submission }: DecisionButtonsProps) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();
  const [isRejecting, setIsRejecting] = useState(false);

  function returnToQueue(confirmation: string) {
    showToast({ text: confirmation });
    if (navigation.isFocused()) navigation.goBack();
  }
  const approval = useActionMutation('admin.approveVerification', {
    onSuccess: () => returnToQueue(text.approved),
  });
  const rejection = useActionMutation('admin.rejectVerification', {
    onSuccess: () => returnToQueue(text.rejected),
    onError: undefined,
  });

  async function approveSubmission() {
    if (await requestConfirmation(text.approveConfirmation(hasHome))) approval.mutate(submission);
  }

  return (
    <DecisionBar affectedUserIds={[submission.caregiverId]}>
      <Button
        variant="dangerOutline"
        label={text.reject}
        onPress={() => setIsRejecting(true)}
        className="grow"
      />
      <Button
        label={text.approve}
        isLoading={approval.isPending}
        onPress={approveSubmission}
        className="grow"
      />
      {isRejecting && (
        <ReasonSheet
          {...text.rejectSheet}
          isDestructive
          isSaving={rejection.isPending}
          error={rejection.error}
          onConfirm={(reason) => rejection.mutate({ ...submission, reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </DecisionBar>
  );
}
