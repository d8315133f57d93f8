import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { reasonSchema } from '../../../domain/fields';
import { useZodForm } from '../../hooks/useZodForm';
import { PillGroup, type Option } from '../ui/Pill';
import { DecisionSheet, type DecisionSheetProps } from './DecisionSheet';
import { FormTextField } from './FormTextField';

const reasonFormSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps extends Omit<DecisionSheetProps, 'hasUnsavedChanges' | 'onConfirm'> {
  label: string;
  /** Common reasons. A tap on one fills the field with its `value`. */
  suggestions?: readonly Option<string>[];
  onConfirm: (reason: string) => void;
}

/** Confirms a decision that requires a written reason. */
export function ReasonSheet({ label, suggestions, onConfirm, ...sheetProps }: ReasonSheetProps) {
  const { control, handleSubmit, setValue, formState } = useZodForm(reasonFormSchema, {
    reason: '',
  });
  const reason = useWatch({ control, name: 'reason' });

  return (
    <DecisionSheet
      {...sheetProps}
      hasUnsavedChanges={Boolean(formState.dirtyFields.reason)}
      onConfirm={handleSubmit((values) => onConfirm(values.reason))}
    >
      {suggestions && (
        <PillGroup
          label={sheetProps.title}
          options={suggestions}
          value={reason}
          onChange={(value) => setValue('reason', value, { shouldValidate: true })}
        />
      )}
      <FormTextField multiline control={control} name="reason" label={label} />
    </DecisionSheet>
  );
}
