import type { ColorToken } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const APPEARANCES = {
  plain: { className: 'h-11 w-11 rounded-full', color: 'secondary' },
  header: { className: 'h-11 w-11 rounded-full bg-header-control', color: 'on-header' },
  tint: { className: 'h-11 w-11 rounded-full bg-brand-tint', color: 'brand' },
  filled: { className: 'h-11 w-11 rounded-full bg-brand', color: 'on-brand' },
  floating: { className: 'h-11 w-11 rounded-full border border-border bg-card', color: 'primary' },
  square: {
    className: 'h-[52px] w-[52px] rounded-2xl border border-border bg-card',
    color: 'brand',
  },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled,
}: IconButtonProps) {
  const appearance = APPEARANCES[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center ${appearance.className} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} color={color ?? appearance.color} />
    </Touchable>
  );
}
