import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Section } from '../../../components/ui/Section';
import { accountText } from '../../../i18n/account';
import type { ColorToken } from '../../../theme/theme';

const text = accountText.deletion;

const LISTS: { title: string; items: string[]; icon: IconName; color: ColorToken }[] = [
  { title: text.removedTitle, items: text.removed, icon: 'close-circle', color: 'danger' },
  { title: text.keptTitle, items: text.kept, icon: 'archive', color: 'secondary' },
];

export function DeletionSummary() {
  return LISTS.map(({ title, items, icon, color }) => (
    <Section key={title} title={title}>
      <Card className="gap-3">
        {items.map((item) => (
          <View key={item} className="flex-row gap-2.5">
            <Icon name={icon} color={color} />
            <AppText variant="small" className="flex-1">
              {item}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  ));
}
