const fills = {
  accent: '#968ff8',
  onAccent: '#0c0a20',
  danger: '#f87171',
  onDanger: '#1f0405',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

const darkColors = {
  ...fills,
  background: '#111318',
  surface: '#1a1d24',
  raised: '#22262f',
  border: '#2b303d',
  guide: '#3d4353',
  text: '#e0e0e6',
  muted: '#9a9ca6',
  blueTint: '#0f2a36',
  blue: '#7dd3fc',
  greenTint: '#172c1d',
  green: '#93e0a7',
  amberTint: '#30250e',
  amber: '#f8d17f',
  violetTint: '#242439',
  violet: '#c3c1ff',
  redTint: '#381e1d',
  red: '#ffb0ac',
  star: '#fbbf24',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...fills,
  background: '#f1f2f7',
  surface: '#ffffff',
  raised: '#e9ebf2',
  border: '#dadde6',
  guide: '#c3c7d4',
  text: '#1f2129',
  muted: '#5b5d65',
  blueTint: '#cfedfd',
  blue: '#00639b',
  greenTint: '#d6f0dc',
  green: '#006e27',
  amberTint: '#f4e6cc',
  amber: '#7e4c00',
  violetTint: '#e4e5ff',
  violet: '#5246a7',
  redTint: '#ffdfdc',
  red: '#9a282f',
  star: '#b87400',
};

export const colorSchemes = { dark: darkColors, light: lightColors };

/** A text colour that has a matching background. */
export type Tone = 'blue' | 'green' | 'amber' | 'violet' | 'red' | 'muted';

export function getTintColor(colors: Colors, tone: Tone): string {
  return tone === 'muted' ? colors.raised : colors[`${tone}Tint`];
}

export const GUTTER = 16;
/** The vertical space between the cards of a list. */
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 44;
/** On a tablet, content is a centred column of this width. */
export const MAX_CONTENT_WIDTH = 680;

export const radii = { field: 12, card: 20, sheet: 28, pill: 999 };

export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  semibold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  mono: 'AtkinsonHyperlegibleMono_400Regular',
};

export type FontName = keyof typeof fontFamilies;

export const textVariants = {
  largeTitle: { fontSize: 28, lineHeight: 34, font: 'bold' },
  title: { fontSize: 24, lineHeight: 30, font: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, font: 'bold' },
  barTitle: { fontSize: 17, lineHeight: 22, font: 'bold' },
  body: { fontSize: 16.5, lineHeight: 25, font: 'regular' },
  row: { fontSize: 16, lineHeight: 22, font: 'medium' },
  secondary: { fontSize: 14, lineHeight: 19, font: 'regular' },
  code: { fontSize: 13.5, lineHeight: 20, font: 'mono' },
  metadata: { fontSize: 13, lineHeight: 18, font: 'regular' },
  badge: { fontSize: 12, lineHeight: 16, font: 'bold' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; font: FontName }>;

export type TextVariant = keyof typeof textVariants;

export const motion = {
  pressScale: 0.96,
  fadeMs: 150,
  pagingMs: 260,
  pagingCurve: [0.32, 0.72, 0, 1],
} as const;

/** Distances in points. `systemEdge` is left to the system's back gesture. */
export const swipeDistances = { activate: 14, failVertical: 12, commit: 64, systemEdge: 16 };
