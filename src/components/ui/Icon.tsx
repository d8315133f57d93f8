import Ionicons from '@expo/vector-icons/Ionicons';

import type { Service } from '../../../domain/schedule';
import { usePalette, type ColorToken } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const SERVICE_ICONS: Record<Service, IconName> = {
  boarding: 'moon',
  daycare: 'sunny',
  walk: 'walk',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
