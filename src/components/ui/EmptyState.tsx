import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { getErrorCode } from '../../../domain/errors';
import { commonText } from '../../i18n/common';
import { describeError } from '../../i18n/errors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
  tone?: Tone;
}

/** A picture and a line. `children` are the buttons that say what to do next. */
export function EmptyState({ icon, title, text, tone = 'brand', children }: EmptyStateProps) {
  const { className, color } = TONES[tone];
  return (
    <View className="items-center gap-2 py-8">
      <View className="mb-2 h-32 w-40 items-center justify-center">
        <View className={`absolute left-0 top-3 h-5 w-5 rounded-full ${className}`} />
        <View className={`absolute right-1 top-0 h-3 w-3 rounded-full ${className}`} />
        <View className={`h-28 w-28 items-center justify-center rounded-full ${className}`}>
          <Icon name={icon} size={52} color={color} />
        </View>
        <View className="absolute bottom-1 right-4 h-10 w-10 items-center justify-center rounded-full border border-border bg-card">
          <Icon name={icon === 'paw' ? 'heart' : 'paw'} size={18} color="star" />
        </View>
      </View>
      <AppText role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="max-w-80 text-center">
        {text}
      </AppText>
      <View className="mt-3 w-full max-w-80 gap-3">{children}</View>
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <EmptyState
      tone="warning"
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      title={isOffline ? commonText.offlineTitle : commonText.loadFailedTitle}
      text={describeError(error)}
    >
      <Button variant="secondary" label={commonText.retry} onPress={onRetry} />
    </EmptyState>
  );
}
