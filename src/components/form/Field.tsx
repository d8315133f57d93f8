import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../ui/AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error under it. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <AppText variant="smallStrong">{label}</AppText>
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="detail" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
