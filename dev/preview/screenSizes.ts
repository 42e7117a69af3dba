/** In dp. */
export const SCREEN_SIZES = {
    small: { width: 320, height: 640 },
    phone: { width: 390, height: 844 },
    landscape: { width: 844, height: 390 },
    unfolded: { width: 840, height: 700 },
}

export type ScreenSizeName = keyof typeof SCREEN_SIZES
