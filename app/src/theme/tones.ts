import type { ColorName } from './tokens';

/** A colour for words and icons, and the ground on which it keeps its contrast. */
export const TONES = {
  neutral: { color: 'secondary', ground: 'bg-fill' },
  plain: { color: 'secondary', ground: 'bg-white' },
  primary: { color: 'primary', ground: 'bg-primary-soft' },
  tint: { color: 'tint', ground: 'bg-tint-soft' },
  success: { color: 'success', ground: 'bg-success-soft' },
  warning: { color: 'warning', ground: 'bg-warning-soft' },
  info: { color: 'info', ground: 'bg-info-soft' },
  danger: { color: 'danger', ground: 'bg-danger-soft' },
} as const satisfies Record<string, { color: ColorName; ground: string }>;

export type Tone = keyof typeof TONES;
