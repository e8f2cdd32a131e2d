export interface Variant {
  /** Also the name of the output directory. */
  name: string;
  colorScheme: 'dark' | 'light';
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  textScale: number;
  /** Whether axe runs in this variant. */
  isAudited: boolean;
}

export const LARGE_TEXT_SCALE = 2;

/** The variant in which the flows between captures run. */
export const DEFAULT_VARIANT: Variant = {
  name: 'dark',
  colorScheme: 'dark',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  textScale: 1,
  isAudited: false,
};

const VARIANTS: Variant[] = [
  { ...DEFAULT_VARIANT, isAudited: true },
  { ...DEFAULT_VARIANT, name: 'light', colorScheme: 'light', isAudited: true },
  {
    ...DEFAULT_VARIANT,
    name: '320',
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  {
    ...DEFAULT_VARIANT,
    name: 'tablet',
    colorScheme: 'light',
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
  {
    ...DEFAULT_VARIANT,
    name: '430',
    viewport: { width: 430, height: 932 },
    insets: { top: 59, bottom: 34 },
  },
  { ...DEFAULT_VARIANT, name: 'large-text', textScale: LARGE_TEXT_SCALE },
];

/** Returns the variants of `textScale` that SCREENSHOT_VARIANTS, such as "dark,320", selects. */
export function selectVariants(textScale: number): Variant[] {
  const allNames = VARIANTS.map(({ name }) => name);
  const names = process.env.SCREENSHOT_VARIANTS?.split(',') ?? allNames;
  const unknownName = names.find((name) => !allNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`SCREENSHOT_VARIANTS has "${unknownName}"; expected ${allNames.join(', ')}`);
  }
  return VARIANTS.filter(
    (variant) => variant.textScale === textScale && names.includes(variant.name),
  );
}
