import type { ColorToken } from '../../theme/theme';

/** A tinted background with the text color that is readable on it. */
export const TONES = {
  neutral: { className: 'bg-muted', color: 'secondary' },
  brand: { className: 'bg-brand-tint', color: 'brand' },
  live: { className: 'bg-live-tint', color: 'live' },
  warning: { className: 'bg-warning-tint', color: 'warning' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
