import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonText } from '../../i18n/common';
import { describeError } from '../../i18n/errors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface NoticeProps extends PropsWithChildren {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline message. `children` are its actions. */
export function Notice({
  text,
  title,
  tone = 'brand',
  icon = 'information-circle',
  children,
}: NoticeProps) {
  const { className, color } = TONES[tone];
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`gap-3 rounded-2xl p-3.5 ${className}`}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={color} />
        <View className="flex-1 gap-0.5">
          {Boolean(title) && <AppText variant="smallStrong">{title}</AppText>}
          <AppText variant="small">{text}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  if (!error) return null;
  return (
    <Notice tone="danger" icon="alert-circle" text={describeError(error)}>
      {onRetry && (
        <Button variant="secondary" size="compact" label={commonText.retry} onPress={onRetry} />
      )}
    </Notice>
  );
}
