import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { buildChecklist, type SetupStep } from '../../../../domain/onboarding';
import { toDay } from '../../../../domain/time';
import {
  canSubmitVerification,
  getDraftHome,
  type CaregiverDocuments,
} from '../../../../domain/verification';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { SetupStatusCard } from '../../../components/caregiver/SetupStatusCard';
import { Button } from '../../../components/ui/Button';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Page } from '../../../components/ui/Page';
import { useActionMutation } from '../../../hooks/useActionMutation';
import { useServerTime } from '../../../hooks/useServerTime';
import { useToast } from '../../../hooks/useToast';
import { setupText as text } from '../../../i18n/caregiverSetup';
import { ChecklistRow } from '../components/ChecklistRow';
import { WithdrawHomeButton } from './WithdrawHomeButton';

const STEP_ROUTES = {
  about: 'SetupAbout',
  identity: 'SetupIdentity',
  home: 'SetupHome',
  pledge: 'SetupPledge',
  services: 'SetupServices',
  calendar: 'SetupCalendar',
} as const satisfies Record<SetupStep, string>;

interface ChecklistProps {
  documents: CaregiverDocuments;
  dataAgeLabel: ReactNode;
}

function Checklist({ documents, dataAgeLabel }: ChecklistProps) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const today = toDay(useServerTime());
  const submission = useActionMutation('caregivers.submitVerification', {
    onSuccess: () => showToast({ text: text.submitted }),
  });
  const homeRestoration = useActionMutation('caregivers.saveHome');

  const checklist = buildChecklist(documents, today);
  const nextItem = checklist.find(({ status }) => status === 'incomplete');
  const canSubmit = canSubmitVerification(documents);
  const isRejected = documents.verification.status === 'rejected';
  const { home: approvedHome, offersWalks } = documents.profile;
  const canWithdrawHome =
    isRejected && !approvedHome && getDraftHome(documents.verification) !== null;

  function openStep(step: SetupStep): void {
    navigation.navigate(STEP_ROUTES[step]);
  }

  const footer = (
    <>
      {nextItem && <Button label={text.continue} onPress={() => openStep(nextItem.step)} />}
      {canSubmit && (
        <Button
          variant={nextItem ? 'text' : 'primary'}
          size={nextItem ? 'compact' : 'large'}
          label={isRejected ? text.resubmit : text.submit}
          isLoading={submission.isPending}
          onPress={() => submission.mutate({})}
        />
      )}
    </>
  );

  return (
    <Page title={text.title} footer={(nextItem || canSubmit) && footer}>
      {dataAgeLabel}
      <SetupStatusCard documents={documents} today={today}>
        {isRejected && approvedHome && (
          <Button
            variant="secondary"
            size="compact"
            label={text.keepApprovedHome}
            isLoading={homeRestoration.isPending}
            onPress={() => homeRestoration.mutate(approvedHome)}
          />
        )}
      </SetupStatusCard>
      <View className="gap-3">
        {checklist.map((item) => (
          <ChecklistRow key={item.step} {...item} onPress={() => openStep(item.step)} />
        ))}
      </View>
      <LinkRow
        icon="eye"
        title={text.preview.title}
        subtitle={text.preview.summary}
        onPress={() => navigation.navigate('SetupPreview')}
      />
      {canWithdrawHome && <WithdrawHomeButton offersWalks={offersWalks} />}
    </Page>
  );
}

export function CaregiverSetupScreen() {
  return (
    <OwnCaregiverLoader title={text.title}>
      {(documents, dataAgeLabel) => <Checklist documents={documents} dataAgeLabel={dataAgeLabel} />}
    </OwnCaregiverLoader>
  );
}
