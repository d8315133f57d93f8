import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '../../theme/theme';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

/** Sets no `maxLength`, which would cut pasted text silently. The schema reports the limit. */
export function TextField({ label, hint, error, className = '', ...inputProps }: TextFieldProps) {
  const palette = usePalette();
  const borderClasses = error
    ? 'border-danger web:outline-danger'
    : 'border-field-border focus:border-brand web:outline-brand';
  const heightClass = inputProps.multiline ? 'min-h-24' : 'min-h-12';

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={palette.secondary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`rounded-xl border bg-card px-3.5 py-3 font-regular text-[16px] text-primary placeholder:text-secondary placeholder-shown:text-primary ${heightClass} ${borderClasses} ${className}`}
        {...inputProps}
      />
    </Field>
  );
}
