import { View } from 'react-native';

import type { ColorToken } from '../../theme/theme';
import { AppText, getWordFitProps } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: { className: 'bg-brand', color: 'on-brand' },
  secondary: { className: 'border border-border bg-card', color: 'brand' },
  danger: { className: 'bg-danger', color: 'on-danger' },
  dangerOutline: { className: 'border border-border bg-card', color: 'danger' },
  live: { className: 'bg-live', color: 'on-live' },
  text: { className: '', color: 'brand' },
  disabled: { className: 'bg-muted', color: 'secondary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  size?: 'large' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string | null;
  /** For a `label` that is ambiguous without the text around it. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabledReason,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const appearance = APPEARANCES[disabledReason ? 'disabled' : variant];
  const sizeClasses =
    size === 'large' ? 'min-h-[52px] rounded-2xl px-4' : 'min-h-11 rounded-xl px-3';

  return (
    <View className={`gap-1.5 ${className}`}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isLoading || Boolean(disabledReason)}
        onPress={() => onPress()}
        className={`flex-row items-center justify-center gap-2 py-2 ${sizeClasses} ${appearance.className}`}
      >
        {isLoading && <Spinner color={appearance.color} />}
        {icon && !isLoading && <Icon name={icon} color={appearance.color} />}
        <AppText
          variant={size === 'large' ? 'heading' : 'smallStrong'}
          color={appearance.color}
          {...getWordFitProps(label)}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </Touchable>
      {Boolean(disabledReason) && (
        <AppText variant="detail" color="secondary" className="text-center">
          {disabledReason}
        </AppText>
      )}
    </View>
  );
}
