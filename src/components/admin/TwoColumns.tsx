import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '../../hooks/useIsWideLayout';

/** Side by side on a wide window, and one under the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWideLayout();
  const columnClasses = isWide ? 'flex-1 gap-5' : 'gap-5';
  return (
    <View className={isWide ? 'flex-row gap-8' : 'gap-5'}>
      <View className={columnClasses}>{first}</View>
      <View className={columnClasses}>{second}</View>
    </View>
  );
}
