import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { pesosTextSchema, reasonSchema } from '../../../../domain/fields';
import { calculatePercentage, parsePesos, type Cents } from '../../../../domain/money';
import { DecisionSheet, type DecisionSheetProps } from '../../../components/form/DecisionSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { PillGroup } from '../../../components/ui/Pill';
import { useZodForm } from '../../../hooks/useZodForm';
import { adminRefundText as text } from '../../../i18n/admin';
import { formatMoney } from '../../../i18n/format';

interface RefundFormSheetProps extends Pick<DecisionSheetProps, 'isSaving' | 'error' | 'onClose'> {
  /** A cancellation may refund nothing. A refund on its own may not. */
  purpose: 'refund' | 'cancellation';
  refundableCents: Cents;
  onConfirm: (amountCents: Cents, reason: string) => void;
}

function buildFormSchema(minCents: Cents, maxCents: Cents) {
  const amount = pesosTextSchema
    .refine((cents) => cents >= minCents, text.amountTooLow)
    .refine((cents) => cents <= maxCents, text.maxAmount(formatMoney(maxCents)));
  return z.object({ amount, reason: reasonSchema });
}

export function RefundFormSheet({
  purpose,
  refundableCents,
  onConfirm,
  ...sheetProps
}: RefundFormSheetProps) {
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
    <DecisionSheet
      {...sheetProps}
      title={title}
      message={message}
      confirmLabel={confirm(typedCents)}
      isDestructive={purpose === 'cancellation'}
      hasUnsavedChanges={Boolean(formState.dirtyFields.reason)}
      onConfirm={handleSubmit(({ amount, reason }) => onConfirm(amount, reason))}
    >
      <PillGroup
        label={text.presetsLabel}
        options={presets.filter(({ value }) => value >= minCents)}
        value={typedCents ?? undefined}
        onChange={(cents) =>
          setValue('amount', formatMoney(cents), { shouldDirty: true, shouldValidate: true })
        }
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
    </DecisionSheet>
  );
}
