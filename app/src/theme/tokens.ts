/** Each name is also a Tailwind colour: `bg-page`, `text-quiet`, `border-line`. */
export const COLORS = {
  transparent: 'transparent',
  white: '#FFFFFF',
  page: '#F9FAFB',
  fill: '#F3F4F6',
  line: '#E5E7EB',
  edge: '#9CA3AF',
  ink: '#111827',
  secondary: '#4B5563',
  /** Readable only on white and on the page. */
  quiet: '#6B7280',
  primary: '#4F46E5',
  'primary-soft': '#E0E7FF',
  accent: '#9333EA',
  violet: '#A05FFF',
  tint: '#7E22CE',
  'tint-soft': '#F3E8FF',
  success: '#047857',
  'success-soft': '#D1FAE5',
  warning: '#B45309',
  'warning-soft': '#FEF3C7',
  /** Readable only on white. */
  danger: '#DC2626',
  'danger-soft': '#FEF2F2',
  info: '#2563EB',
  'info-soft': '#EFF6FF',
  'info-line': '#DBEAFE',
  staff: '#FAF5FF',
  note: '#FFFBEB',
  star: '#D97706',
} as const;

export type ColorName = keyof typeof COLORS;

export const GRADIENTS = {
  /** Outlines and waves. */
  signature: ['#3933C6', COLORS.violet],
  /** Dark enough to stand behind white text. */
  solid: ['#3933C6', '#8B4DF0'],
} as const;

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(17, 24, 39, 0.06)' },
  button: { boxShadow: '0 4px 10px rgba(57, 51, 198, 0.25)' },
  floating: { boxShadow: '0 12px 32px rgba(17, 24, 39, 0.18)' },
} as const;

export const BREAKPOINTS = { desk: 900, wide: 1200 } as const;
