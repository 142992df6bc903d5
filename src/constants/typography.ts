export const FONT_FAMILY = {
  regular: 'AtkinsonHyperlegible-Regular',
  bold: 'AtkinsonHyperlegible-Bold',
} as const;

/**
 * Sizes at text scale 1.0 and 2.0. Large text grows less than body text, as in iOS Dynamic Type,
 * so that a heading still fits a narrow phone.
 */
export const TEXT_VARIANTS = {
  caption: { size: 15, doubledSize: 28, isBold: false },
  body: { size: 18, doubledSize: 36, isBold: false },
  label: { size: 18, doubledSize: 34, isBold: true },
  heading: { size: 21, doubledSize: 36, isBold: true },
  title: { size: 26, doubledSize: 38, isBold: true },
  display: { size: 38, doubledSize: 50, isBold: true },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getFontSize(variant: TextVariant, textScale: number): number {
  const { size, doubledSize } = TEXT_VARIANTS[variant];
  return Math.round(size + (doubledSize - size) * (textScale - 1));
}
