import type { StaticScreenProps } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { canReportProblem, isNoShow } from '../../../../domain/booking';
import { problemSchema } from '../../../../domain/contract/bookings';
import { BookingLoader, type BookingViewProps } from '../../../components/booking/BookingLoader';
import { BookingMessagePage } from '../../../components/booking/BookingMessagePage';
import { FormTextField } from '../../../components/form/FormTextField';
import { SupportButton } from '../../../components/SupportButton';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useZodForm } from '../../../hooks/useZodForm';
import { problemText as text } from '../../../i18n/bookingFeedback';
import { commonText } from '../../../i18n/common';
import { ProblemKindPicker } from '../components/ProblemKindPicker';

function ReportProblemPage({ booking, party, now }: BookingViewProps) {
  const report = useActionMutation('bookings.reportProblem');
  const { control, handleSubmit, formState } = useZodForm(problemSchema, {
    kind: isNoShow(booking, now) ? ('noShow' as const) : undefined,
    description: '',
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const isFormOpen = party === 'owner' && canReportProblem(booking, now) && !report.isSuccess;
  useDiscardConfirmation(Boolean(formState.dirtyFields.description) && isFormOpen);

  if (!isFormOpen) {
    return (
      <BookingMessagePage
        bookingId={booking.id}
        pageTitle={text.title}
        icon={report.isSuccess ? 'checkmark-circle' : 'flag'}
        title={report.isSuccess ? text.sentTitle : text.closedTitle}
        text={report.isSuccess ? text.sentText : text.closedText}
      >
        <SupportButton booking={booking} />
      </BookingMessagePage>
    );
  }

  return (
    <Page
      title={text.title}
      subtitle={booking.reference}
      footer={
        <Button
          label={text.submit}
          isLoading={report.isPending}
          disabledReason={kindField.value ? null : text.kindRequired}
          onPress={handleSubmit((problem) => report.mutate({ bookingId: booking.id, ...problem }))}
        />
      }
    >
      <Notice tone="warning" icon="alert-circle" title={text.urgentTitle} text={text.urgentText}>
        <SupportButton booking={booking} />
      </Notice>
      <ProblemKindPicker value={kindField.value} onChange={kindField.onChange} />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={commonText.optional(text.description)}
        hint={text.descriptionHint}
      />
    </Page>
  );
}

export function ReportProblemScreen({ route }: StaticScreenProps<{ bookingId: string }>) {
  return (
    <BookingLoader bookingId={route.params.bookingId} title={text.title} page={ReportProblemPage} />
  );
}
