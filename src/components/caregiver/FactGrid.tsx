import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { FactRow } from '../ui/FactRow';

export type Fact = ComponentProps<typeof FactRow>;

/** Two columns of facts, or one on a narrow screen. */
export function FactGrid({ facts }: { facts: Fact[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-4">
      {facts.map((fact) => (
        <View key={fact.label} className="w-[45%] min-w-36 grow">
          <FactRow {...fact} />
        </View>
      ))}
    </View>
  );
}
