// The Daytide mark: a sun whose lower half turns into the tide. `BrandMark` and the app icons are
// both drawn from these values.

export const BRAND_NAVY_GRADIENT = ['#27337A', '#10142E'] as const;
export const BRAND_GOLD_GRADIENT = ['#F8E19B', '#C9992F'] as const;

/** Wave-edged bands on a 100 × 100 grid. The mark is this path clipped to the inscribed circle. */
export const BRAND_BANDS_PATH = [
  'M0 0V52C34 72 62 34 100 50V0Z',
  'M0 58C34 78 62 40 100 56V67C62 51 34 89 0 69Z',
  'M0 75C34 95 62 57 100 73V81C62 65 34 103 0 83Z',
  'M0 89C34 109 62 71 100 87V100H0Z',
].join('');

/** The side of the icon tile, in the units of the mark's grid. */
export const BRAND_TILE_SIZE = 156;
