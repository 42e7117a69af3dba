/** All values are in density-independent pixels. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const RADIUS = { control: 8, card: 12, sheet: 20, pill: 999 } as const
export const TOUCH_TARGET = 48
export const HINGE_GUTTER = 48
/** A single column stays this narrow in a wide window. */
export const MAX_COLUMN_WIDTH = 640
