import { colorsTuple, createTheme, type CSSVariablesResolver, rem } from '@mantine/core';

import { components } from './components';

const TONES = ['accent', 'danger', 'success', 'warning', 'quiet'] as const;

/** The colours that a Mantine `color` or `c` may name. Their values are in palette.css. */
export type Tone = (typeof TONES)[number];

// Mantine draws its dark surfaces from ten shades, lightest first.
const darkShades = [
  'text',
  'text',
  'quiet',
  'field-line',
  'line',
  'raised',
  'card',
  'raised',
  'page',
  'page',
];

export const theme = createTheme({
  colors: {
    ...Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(`var(--${tone})`)])),
    dark: colorsTuple(darkShades.map((token) => `var(--${token})`)),
  },
  primaryColor: 'accent',
  fontFamily: 'Montserrat, sans-serif',
  fontSizes: { xs: rem(12), sm: rem(13), md: rem(14), lg: rem(16), xl: rem(18) },
  headings: {
    fontWeight: '600',
    sizes: {
      h1: { fontSize: rem(26), fontWeight: '700' },
      h2: { fontSize: rem(18) },
      h3: { fontSize: rem(16) },
      h4: { fontSize: rem(14) },
    },
  },
  radius: { sm: rem(6), md: rem(10), lg: rem(16) },
  defaultRadius: 'md',
  shadows: { sm: 'var(--shadow)' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components,
});

function variablesOf(tone: Tone): [string, string][] {
  const mix = (share: number, other: string) =>
    `color-mix(in srgb, var(--${tone}) ${share}%, var(--${other}))`;
  return Object.entries({
    text: `var(--${tone})`,
    filled: `var(--${tone}-fill)`,
    'filled-hover': `color-mix(in srgb, var(--${tone}-fill) 86%, black)`,
    light: mix(13, 'card'),
    'light-hover': mix(18, 'card'),
    'light-color': mix(80, 'text'),
    outline: mix(90, 'text'),
    'outline-hover': mix(10, 'card'),
  }).map(([use, value]) => [`--mantine-color-${tone}-${use}`, value]);
}

const colorVariables = {
  ...Object.fromEntries(TONES.flatMap(variablesOf)),
  '--mantine-color-text': 'var(--text)',
  '--mantine-color-body': 'var(--card)',
  '--mantine-color-dimmed': 'var(--quiet)',
  '--mantine-color-placeholder': 'var(--quiet)',
  '--mantine-color-error': 'var(--danger)',
  '--mantine-color-default-border': 'var(--field-line)',
  '--mantine-color-disabled': 'var(--line)',
  '--mantine-color-disabled-color': 'var(--quiet)',
};

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: colorVariables,
  dark: colorVariables,
});
