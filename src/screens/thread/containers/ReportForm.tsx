import { useController } from 'react-hook-form';

import { REPORT_REASON_LABELS, REPORT_REASONS } from '../../../../domain/chat/report';
import { reportSchema } from '../../../../domain/contract/chat';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/FormTextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/Notice';
import { PillGroup } from '../../../components/ui/Pill';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useToast } from '../../../hooks/useToast';
import { useZodForm } from '../../../hooks/useZodForm';
import { chatText } from '../../../i18n/chat';
import { commonText } from '../../../i18n/common';

const { report: text } = chatText;
const REASON_OPTIONS = REPORT_REASONS.map((value) => ({
  value,
  label: REPORT_REASON_LABELS[value],
}));

interface ReportFormProps {
  threadId: string;
  onHasCommentChange: (hasComment: boolean) => void;
  onSent: () => void;
}

export function ReportForm({ threadId, onHasCommentChange, onSent }: ReportFormProps) {
  const { showToast } = useToast();
  const { control, handleSubmit } = useZodForm(reportSchema, { comment: '' });
  const { field: reason, fieldState: reasonState } = useController({ control, name: 'reason' });
  const report = useActionMutation('chat.reportThread', {
    onSuccess() {
      onSent();
      showToast({ text: text.sent });
    },
    // Shown below instead, because the sheet would cover a toast.
    onError() {},
  });

  return (
    <>
      <AppText color="secondary">{text.text}</AppText>
      <Field label={text.reason} error={reasonState.error && text.reasonRequired}>
        <PillGroup
          label={text.reason}
          options={REASON_OPTIONS}
          value={reason.value}
          onChange={reason.onChange}
        />
      </Field>
      <FormTextField
        multiline
        control={control}
        name="comment"
        label={commonText.optional(text.comment)}
        onChange={({ nativeEvent }) => onHasCommentChange(nativeEvent.text !== '')}
      />
      <ErrorNotice error={report.error} />
      <Button
        label={text.submit}
        isLoading={report.isPending}
        onPress={handleSubmit((values) => report.mutate({ threadId, ...values }))}
      />
    </>
  );
}
