import { BulletList } from '../../../components/caregiver/BulletList';
import { OwnCaregiverLoader } from '../../../components/caregiver/OwnCaregiverLoader';
import { PledgeCard } from '../../../components/caregiver/PledgeCard';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Page } from '../../../components/ui/Page';
import { Section } from '../../../components/ui/Section';
import { pledgeStepText as text, setupStepText } from '../../../i18n/caregiverSetup';
import { useStepSave } from './useStepSave';

const { title } = setupStepText.pledge;

export function PledgeStepScreen() {
  const { saveStep, isSaving } = useStepSave('caregivers.signPledge', false);
  const signButton = <Button label={text.sign} isLoading={isSaving} onPress={() => saveStep({})} />;

  return (
    <OwnCaregiverLoader title={title}>
      {({ verification: { pledgedAt } }) => (
        <Page title={title} footer={pledgedAt === null && signButton}>
          <AppText color="secondary">{text.intro}</AppText>
          <PledgeCard pledgedAt={pledgedAt} />
          <Section title={text.meaningTitle}>
            <BulletList items={text.meanings} />
          </Section>
        </Page>
      )}
    </OwnCaregiverLoader>
  );
}
