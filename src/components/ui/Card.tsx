import type { PropsWithChildren } from 'react';
import { View, type PressableProps } from 'react-native';

import { Touchable } from './Touchable';

const DEFAULT_CLASSES = 'rounded-2xl border border-border bg-card p-4';
// One pixel less padding, so that the thicker border does not move the content.
const SELECTED_CLASSES = 'rounded-2xl border-2 border-brand bg-brand-tint p-[15px]';

export function Card({ className = '', children }: PropsWithChildren<{ className?: string }>) {
  return <View className={`${DEFAULT_CLASSES} ${className}`}>{children}</View>;
}

interface PressableCardProps extends PressableProps {
  /** The whole card as one sentence, for screen readers. */
  label: string;
  isSelected?: boolean;
}

/** A card that is one control. It must not contain another. */
export function PressableCard({ label, isSelected, className = '', ...props }: PressableCardProps) {
  return (
    <Touchable
      aria-label={label}
      className={`${isSelected ? SELECTED_CLASSES : DEFAULT_CLASSES} ${className}`}
      {...props}
    />
  );
}
