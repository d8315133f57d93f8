import type { HomeFacts } from '../../../domain/caregiver';
import { describeHomeFacts, homeText } from '../../i18n/caregiverProfile';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { FactGrid } from './FactGrid';

const FACT_ICONS: [keyof HomeFacts, IconName][] = [
  ['type', 'home-outline'],
  ['outdoorSpace', 'leaf-outline'],
  ['hasChildren', 'happy-outline'],
  ['otherPets', 'fish-outline'],
  ['sleepingArea', 'bed-outline'],
  ['maxHoursAlone', 'time-outline'],
];

export function HomeFactsCard({ facts }: { facts: HomeFacts }) {
  const descriptions = describeHomeFacts(facts);
  return (
    <Card>
      <FactGrid
        facts={FACT_ICONS.map(([name, icon]) => ({
          icon,
          label: homeText.labels[name],
          value: descriptions[name],
        }))}
      />
    </Card>
  );
}
