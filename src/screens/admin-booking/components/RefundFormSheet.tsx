import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { pesosTextSchema, reasonSchema } from '../../../../domain/fields';
import { calculatePercentage, parsePesos, type Cents } from '../../../../domain/money';
import { FormTextField } from '../../../components/form/FormTextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/Notice';
import { PillGroup } from '../../../components/ui/Pill';
import { Sheet } from '../../../components/ui/Sheet';
import { useZodForm } from '../../../hooks/useZodForm';
import { adminRefundText as text } from '../../../i18n/admin';
import { formatMoney } from '../../../i18n/format';

interface RefundFormSheetProps {
  /** A cancellation may refund nothing. A refund on its own may not. */
  purpose: 'refund' | 'cancellation';
  refundableCents: Cents;
  isSaving: boolean;
  error: Error | null;
  onConfirm: (amountCents: Cents, reason: string) => void;
  onClose: () => void;
}

function buildFormSchema(minCents: Cents, maxCents: Cents) {
  const amount = pesosTextSchema
    .refine((cents) => cents >= minCents, text.amountTooLow)
    .refine((cents) => cents <= maxCents, text.maxAmount(formatMoney(maxCents)));
  return z.object({ amount, reason: reasonSchema });
}

export function RefundFormSheet({ purpose, refundableCents, ...props }: RefundFormSheetProps) {
  const { title, message, confirm } = text[purpose];
  const minCents = purpose === 'refund' ? 1 : 0;
  const { control, handleSubmit, setValue, formState } = useZodForm(
    buildFormSchema(minCents, refundableCents),
    { amount: formatMoney(refundableCents), reason: '' },
  );
  const typedCents = parsePesos(useWatch({ control, name: 'amount' }));
  const presets = [
    { label: text.presets.all, value: refundableCents },
    { label: text.presets.half, value: calculatePercentage(refundableCents, 50) },
    { label: text.presets.none, value: 0 },
  ];

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={formState.dirtyFields.reason}
      onClose={props.onClose}
      footer={
        <>
          <ErrorNotice error={props.error} />
          <Button
            variant={purpose === 'refund' ? 'primary' : 'danger'}
            label={confirm(typedCents)}
            isLoading={props.isSaving}
            onPress={handleSubmit(({ amount, reason }) => props.onConfirm(amount, reason))}
          />
        </>
      }
    >
      <AppText color="secondary">{message}</AppText>
      <PillGroup
        label={text.presetsLabel}
        options={presets.filter(({ value }) => value >= minCents)}
        value={typedCents ?? undefined}
        onChange={(cents) => setValue('amount', formatMoney(cents), { shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="amount"
        label={text.amount}
        hint={text.maxAmount(formatMoney(refundableCents))}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormTextField multiline control={control} name="reason" label={text.reason} />
    </Sheet>
  );
}
