import { useState } from 'react';

import type { CaregiverProfile } from '../../../../domain/caregiver';
import { DecisionBar } from '../../../components/admin/DecisionBar';
import { ReasonSheet } from '../../../components/form/ReasonSheet';
import { Button } from '../../../components/ui/Button';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useToast } from '../../../hooks/useToast';
import { adminCaregiverText as text } from '../../../i18n/adminCaregivers';

type SuspensionChange = 'suspend' | 'reinstate';

interface SuspensionSheetProps {
  caregiverId: string;
  change: SuspensionChange;
  onClose: () => void;
}

function SuspensionSheet({ caregiverId, change, onClose }: SuspensionSheetProps) {
  const { showToast } = useToast();
  const mutation = useActionMutation(`admin.${change}Caregiver`, {
    onError: undefined,
    onSuccess() {
      onClose();
      showToast({ text: text[change].confirmation });
    },
  });

  return (
    <ReasonSheet
      {...text[change].sheet}
      isDestructive={change === 'suspend'}
      isSaving={mutation.isPending}
      error={mutation.error}
      onConfirm={(reason) => mutation.mutate({ caregiverId, reason })}
      onClose={onClose}
    />
  );
}

export function SuspensionButton({ profile }: { profile: CaregiverProfile }) {
  // Fixed when the sheet opens, so that another operator's decision cannot invert this one.
  const [openChange, setOpenChange] = useState<SuspensionChange | null>(null);
  const change = profile.suspended ? 'reinstate' : 'suspend';

  return (
    <DecisionBar affectedUserIds={[profile.userId]}>
      <Button
        className="grow"
        variant={profile.suspended ? 'primary' : 'dangerOutline'}
        label={text[change].button}
        onPress={() => setOpenChange(change)}
      />
      {openChange && (
        <SuspensionSheet
          caregiverId={profile.userId}
          change={openChange}
          onClose={() => setOpenChange(null)}
        />
      )}
    </DecisionBar>
  );
}
