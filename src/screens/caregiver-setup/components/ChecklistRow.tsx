import type { ChecklistItem, SetupStep } from '../../../../domain/onboarding';
import type { IconName } from '../../../components/ui/Icon';
import { LinkRow } from '../../../components/ui/LinkRow';
import { setupStepText, setupText } from '../../../i18n/caregiverSetup';

const STEP_ICONS: Record<SetupStep, IconName> = {
  about: 'person-outline',
  identity: 'id-card-outline',
  home: 'home-outline',
  pledge: 'heart-outline',
  services: 'pricetags-outline',
  calendar: 'calendar-outline',
};

export function ChecklistRow({ step, status, onPress }: ChecklistItem & { onPress: () => void }) {
  const { title, summary } = setupStepText[step];
  const isComplete = status === 'complete';
  return (
    <LinkRow
      icon={isComplete ? 'checkmark-circle' : STEP_ICONS[step]}
      tone={isComplete ? 'brand' : 'neutral'}
      title={title}
      subtitle={status === 'incomplete' ? summary : setupText.statuses[status]}
      onPress={onPress}
    />
  );
}
