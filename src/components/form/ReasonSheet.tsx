import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { reasonSchema } from '../../../domain/fields';
import { useZodForm } from '../../hooks/useZodForm';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { PillGroup, type Option } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { FormTextField } from './FormTextField';

const reasonFormSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps {
  title: string;
  /** What confirming does, and who will read the reason. */
  message: string;
  label: string;
  confirmLabel: string;
  /** Common reasons. A tap on one fills the field with its `value`. */
  suggestions?: readonly Option<string>[];
  isDestructive?: boolean;
  isSaving: boolean;
  error: Error | null;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

/** Confirms a decision that requires a written reason. */
export function ReasonSheet({ title, suggestions, onConfirm, ...props }: ReasonSheetProps) {
  const { control, handleSubmit, setValue, formState } = useZodForm(reasonFormSchema, {
    reason: '',
  });
  const reason = useWatch({ control, name: 'reason' });

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={formState.dirtyFields.reason}
      onClose={props.onClose}
      footer={
        <>
          <ErrorNotice error={props.error} />
          <Button
            variant={props.isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            isLoading={props.isSaving}
            onPress={handleSubmit((values) => onConfirm(values.reason))}
          />
        </>
      }
    >
      <AppText color="secondary">{props.message}</AppText>
      {suggestions && (
        <PillGroup
          label={title}
          options={suggestions}
          value={reason}
          onChange={(value) => setValue('reason', value, { shouldValidate: true })}
        />
      )}
      <FormTextField multiline control={control} name="reason" label={props.label} />
    </Sheet>
  );
}
