import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, GUTTER, PALETTES, RADII, TEXT_SIZES, TOUCH_TARGET, variablesOf } from './assets/theme/tokens';

function mapValues<T, U>(
  values: Record<string, T>,
  convert: (value: T, name: string) => U,
): Record<string, U> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, convert(value, name)]));
}

const px = (length: number): string => `${length}px`;
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 9, 10, 12, 14, 16, 20, 24, 28, 32, 40];

export default {
  content: ['./{app,components,hooks,screens}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types are not a module
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  // Otherwise every element in a browser carries fifty variables, which slows each restyle.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: { transparent: 'transparent', ...mapValues(PALETTES.light, (_, name) => `var(--${name})`) },
    fontFamily: FONTS,
    // Each weight is a family of its own.
    fontWeight: {},
    fontSize: mapValues<number, [string, string]>(TEXT_SIZES, (line, size) => [`${size}px`, px(line)]),
    borderRadius: mapValues(RADII, px),
    boxShadow: { card: '0px 2px 6px #0000001A', floating: '0px 3px 8px #00000040' },
    spacing: {
      ...Object.fromEntries(steps.map((step) => [step, px(step * 4)])),
      gutter: px(GUTTER),
      touch: px(TOUCH_TARGET),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variablesOf(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
