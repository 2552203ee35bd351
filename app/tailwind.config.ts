// @ts-expect-error The preset's declaration file is empty.
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import { BREAKPOINTS, COLORS } from './src/theme/tokens';

// In pixels, so that a browser set to large text grows the words and not the gaps, as a phone does.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing as Record<string, string>).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]),
);

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: COLORS,
    spacing,
    screens: { desk: `${BREAKPOINTS.desk}px`, wide: `${BREAKPOINTS.wide}px` },
  },
} satisfies Config;
