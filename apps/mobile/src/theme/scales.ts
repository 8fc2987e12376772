export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type SpaceName = keyof typeof SPACE;

export const RADIUS = { sm: 2, lg: 8, round: 999 } as const;
export const BORDER = 1.5;

export const ICON_SIZE = { xs: 14, sm: 18, md: 22, lg: 28, xl: 40 } as const;
export type IconSize = keyof typeof ICON_SIZE;
export const ICON_STROKE = 1.8;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const BAR_HEIGHT = 56;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

/** From this window width, the web has a top bar and detail screens sit side by side. */
export const WIDE_FROM = 860;
export const CONTENT_WIDTH = { narrow: 680, wide: 1200, full: "100%" } as const;
export type ContentWidth = keyof typeof CONTENT_WIDTH;
export const COLUMN_WIDTH = 360;
