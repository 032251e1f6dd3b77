export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { chip: 8, control: 12, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const GUTTER = spacing.xl;
export const MIN_TARGET_SIZE = 48;
export const MAP_SHADOW = '0 2px 8px #0E222430';

/** For text that must stay on one line: the timer, tab labels and calendar cells. */
export const CAPPED_FONT_SCALE = 1.3;

/** For pinned headers, which would otherwise take a quarter of the screen at 200% text. */
export const HEADER_FONT_SCALE = 1.5;
