import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';

import { describeIssue } from '../i18n/validation';

const RESET_OPTIONS = {
  keepDirty: true,
  keepDirtyValues: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

/**
 * A form validated by a schema that the server shares, with messages in Spanish. Fields that the
 * user has not edited follow `savedValues`, so that saving a form that opened on cached data does
 * not undo an edit from another device.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  savedValues: DefaultValues<Input>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    // A new record starts with fields missing, which the type of `values` does not allow.
    values: savedValues as Input,
    resetOptions: RESET_OPTIONS,
  });
}
