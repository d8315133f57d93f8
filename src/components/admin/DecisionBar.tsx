import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppError } from '../../../domain/errors';
import { useUserId } from '../../hooks/useCurrentUser';
import { describeError } from '../../i18n/errors';
import { Notice } from '../ui/Notice';

interface DecisionBarProps extends PropsWithChildren {
  /** An operator who is one of these users gets an explanation instead of the buttons. */
  affectedUserIds: string[];
}

/** The footer of an operator's page. `children` are its buttons. */
export function DecisionBar({ affectedUserIds, children }: DecisionBarProps) {
  const isAffected = affectedUserIds.includes(useUserId());
  return (
    <View className="w-full max-w-column self-center">
      {isAffected ? (
        <Notice tone="warning" text={describeError(new AppError('selfDecision'))} />
      ) : (
        <View className="flex-row flex-wrap gap-2">{children}</View>
      )}
    </View>
  );
}
