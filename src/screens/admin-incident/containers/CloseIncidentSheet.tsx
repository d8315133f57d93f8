import { ReasonSheet } from '../../../components/form/ReasonSheet';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useToast } from '../../../hooks/useToast';
import { incidentText as text } from '../../../i18n/admin';

interface CloseIncidentSheetProps {
  incidentId: string;
  onClose: () => void;
}

export function CloseIncidentSheet({ incidentId, onClose }: CloseIncidentSheetProps) {
  const { showToast } = useToast();
  const closeIncident = useActionMutation('admin.closeIncident', {
    onError: undefined,
    onSuccess() {
      onClose();
      showToast({ text: text.closed });
    },
  });

  return (
    <ReasonSheet
      title={text.close}
      message={text.closeMessage}
      label={text.resolution}
      confirmLabel={text.confirmClose}
      isSaving={closeIncident.isPending}
      error={closeIncident.error}
      onConfirm={(resolution) => closeIncident.mutate({ incidentId, resolution })}
      onClose={onClose}
    />
  );
}
