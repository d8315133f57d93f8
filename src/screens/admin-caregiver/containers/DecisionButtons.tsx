import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { ActionInput } from '../../../../domain/contract';
import { AppError } from '../../../../domain/errors';
import { ReasonSheet } from '../../../components/form/ReasonSheet';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/Notice';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useUserId } from '../../../hooks/useCurrentUser';
import { useToast } from '../../../hooks/useToast';
import { adminVerificationText as text } from '../../../i18n/adminCaregivers';

export function DecisionButtons(submission: ActionInput<'admin.approveVerification'>) {
  const navigation = useNavigation();
  const isOwnSubmission = useUserId() === submission.caregiverId;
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

  if (isOwnSubmission) return <ErrorNotice error={new AppError('selfDecision')} />;
  return (
    <View className="flex-row gap-3">
      <Button
        variant="dangerOutline"
        label={text.reject}
        onPress={() => setIsRejecting(true)}
        className="flex-1"
      />
      <Button
        label={text.approve}
        isLoading={approval.isPending}
        onPress={() => approval.mutate(submission)}
        className="flex-1"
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
    </View>
  );
}
