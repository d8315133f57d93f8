import { View } from 'react-native';

import { PROBLEM_KINDS, type ProblemKind } from '../../../../domain/incident';
import { AppText } from '../../../components/ui/AppText';
import { PressableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Section } from '../../../components/ui/Section';
import { problemText } from '../../../i18n/bookingFeedback';

interface ProblemKindPickerProps {
  value: ProblemKind | undefined;
  onChange: (kind: ProblemKind) => void;
}

export function ProblemKindPicker({ value, onChange }: ProblemKindPickerProps) {
  return (
    <Section title={problemText.question}>
      <View role="radiogroup" aria-label={problemText.question} className="gap-2">
        {PROBLEM_KINDS.map((kind) => (
          <PressableCard
            key={kind}
            role="radio"
            aria-checked={kind === value}
            label={problemText.kinds[kind]}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
            className="flex-row items-center gap-3"
          >
            <Icon name={kind === value ? 'radio-button-on' : 'radio-button-off'} color="brand" />
            <AppText variant="bodyStrong" className="flex-1">
              {problemText.kinds[kind]}
            </AppText>
          </PressableCard>
        ))}
      </View>
    </Section>
  );
}
