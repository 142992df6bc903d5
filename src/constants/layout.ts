export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 20 } as const;

/** Minimum width and height of anything that can be tapped, in points. */
export const MIN_TARGET_SIZE = 56;

/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 640;
