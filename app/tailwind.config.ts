// @ts-expect-error The preset's declaration file is empty.
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { BREAKPOINTS, COLORS } from './src/theme/tokens';

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: COLORS,
    screens: { desk: `${BREAKPOINTS.desk}px`, wide: `${BREAKPOINTS.wide}px` },
  },
} satisfies Config;
