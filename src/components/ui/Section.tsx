import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <AppText role="heading" aria-level={2} variant="heading" className="shrink">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
